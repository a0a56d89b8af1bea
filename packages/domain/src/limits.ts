/** Input limits that the server enforces and the apps check first. */
export const LIMITS = {
  jsonBodyBytes: 1024 * 1024,
  imageBytes: 5 * 1024 * 1024,
  imageSidePixels: 2000,
  documentImageCount: 4,
  reportImageCount: 8,
  itemImageCount: 8,
  importBytes: 20 * 1024 * 1024,
  importRowCount: 100_000,
  createdBusinessCount: 20,
  pageSize: 200,
  /** Fills whole sheets of either format. */
  labelCount: 420,
  bookingItemCount: 500,
  bookingServiceCount: 100,
  bookingChargeCount: 1000,
  bookingYearCount: 10,
  taxRateCount: 100,
  /** Seasons that have not ended. */
  seasonCount: 200,
  apiKeyCount: 50,
  calendarFeedCount: 200,
  calendarPastDayCount: 90,
  calendarEventCount: 2000,
  availabilityDayCount: 366,
  reportDayCount: 3653,
  /** In minor units; applies to totals too. */
  amount: 10 ** 13,
  quantity: 1_000_000,
  reading: 10 ** 12,
  minDate: '1900-01-01',
  maxDate: '2200-12-31',
} as const
