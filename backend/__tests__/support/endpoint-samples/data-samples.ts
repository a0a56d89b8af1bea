import { MEMBER_SAMPLES } from './member-samples'
import { requireRecord, type Samples } from './sample'
import type { Scenario } from './scenario'

const YEAR = { from: '2031-01-01', to: '2031-12-31' }
const ITEMS_FILE = new Blob(['name,category,daily rate\nDrill,Tools,12.50\n'])

const buildReportFilter = async ({ getInvoiceId, getActiveBookingId, getItemId }: Scenario) => {
  await Promise.all([getInvoiceId(), getActiveBookingId()])
  return { query: { ...YEAR, itemId: await getItemId() } }
}

/** The managers' endpoints for import, export, reports and search. */
export const DATA_SAMPLES: Samples = {
  importItems: () => ({ file: ITEMS_FILE }),
  importClients: () => ({ file: new Blob(['name,email\nWalter,walter@example.test\n']) }),
  importBookings: async ({ getItemId, clientMarker, businessMarker }) => {
    await getItemId()
    return { file: new Blob([`client,item,start,end\n${clientMarker},${businessMarker},2031-05-01,2031-05-04\n`]) }
  },
  previewImport: () => ({ query: { resource: 'items' }, file: ITEMS_FILE }),
  getImportProgress: () => ({}),
  getImportTemplate: () => ({ query: { resource: 'items' } }),
  exportItems: requireRecord('getItemId'),
  exportClients: () => ({}),
  exportBookings: MEMBER_SAMPLES.listBookings,
  exportInvoices: MEMBER_SAMPLES.listInvoices,
  exportPayments: MEMBER_SAMPLES.listPayments,

  searchRecords: requireRecord('getInvoiceId', { query: { search: 'Client' } }),
  getBusinessReport: requireRecord('getPaymentId', { query: YEAR }),
  exportReportTable: requireRecord('getPaymentId', { query: { ...YEAR, table: 'categories' } }),
  listItemFigures: buildReportFilter,
  exportItemFigures: buildReportFilter,
  listRevenueLines: buildReportFilter,
  sumRevenueLines: buildReportFilter,
  exportRevenueLines: buildReportFilter,
  listRentals: buildReportFilter,
  sumRentals: buildReportFilter,
}
