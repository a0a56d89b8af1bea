import { addMonths, type IsoDate } from './dates'

export const REQUIREMENT_KINDS = ['certificate', 'service'] as const
export type RequirementKind = (typeof REQUIREMENT_KINDS)[number]

export const REQUIREMENT_STATES = ['overdue', 'due_soon', 'valid'] as const
export type RequirementState = (typeof REQUIREMENT_STATES)[number]

/** The states that Compliance lists and the dashboard counts. */
export const DUE_REQUIREMENT_STATES: RequirementState[] = ['overdue', 'due_soon']

export const STANDARD_CERTIFICATE_TYPES = ['insurance', 'registration', 'safety_test'] as const

/** A service is due soon once this share of its meter interval remains. */
export const METER_WARNING_SHARE = 0.1

export interface ServiceInterval {
  intervalMonths: number | null
  /** In the unit of the item's meter. */
  intervalUsage: number | null
}

/** Returns when a service is next due, counted from the date and the meter reading of the last one. */
export const scheduleNextService = (
  { intervalMonths, intervalUsage }: ServiceInterval,
  date: IsoDate,
  reading: number | null,
): { dueDate: IsoDate | null; dueReading: number | null } => ({
  dueDate: intervalMonths === null ? null : addMonths(date, intervalMonths),
  dueReading: intervalUsage === null || reading === null ? null : reading + intervalUsage,
})
