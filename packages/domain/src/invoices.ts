import type { IsoDate } from './dates'
import type { InvoiceStatus } from './enums'
import { RuleError } from './errors'
import { getNextStatus, type TransitionTable } from './transitions'

const COUNTER_DIGIT_COUNT = 4

export const UNPAID_INVOICE_STATUSES: readonly InvoiceStatus[] = ['issued', 'part_paid']

/** The statuses in which an invoice counts as billed. */
export const BILLED_INVOICE_STATUSES: readonly InvoiceStatus[] = [...UNPAID_INVOICE_STATUSES, 'paid']

/** `edit` also covers deletion. Among the billed statuses, the amounts decide: see `getBilledStatus`. */
export const INVOICE_TRANSITIONS: TransitionTable<InvoiceStatus, 'edit' | 'issue' | 'void'> = {
  edit: { from: ['draft'], to: 'draft' },
  issue: { from: ['draft'], to: 'issued' },
  void: { from: BILLED_INVOICE_STATUSES, to: 'void' },
}

export interface InvoiceState {
  status: InvoiceStatus
  total: number
  paid: number
}

export const isInvoiceUnpaid = ({ status }: Pick<InvoiceState, 'status'>): boolean =>
  UNPAID_INVOICE_STATUSES.includes(status)

export const isInvoiceOverdue = (invoice: { status: InvoiceStatus; dueDate: IsoDate }, today: IsoDate): boolean =>
  isInvoiceUnpaid(invoice) && invoice.dueDate < today

/** Nothing is owed on a void invoice. */
export const calculateBalance = ({ status, total, paid }: InvoiceState): number =>
  status === 'void' ? 0 : total - paid

/** Returns the status of an issued invoice. A total of 0 is paid. */
export const getBilledStatus = ({ total, paid }: Pick<InvoiceState, 'total' | 'paid'>): InvoiceStatus => {
  if (paid >= total) {
    return 'paid'
  }
  return paid > 0 ? 'part_paid' : 'issued'
}

export const formatInvoiceNumber = (prefix: string, counter: number): string =>
  prefix + String(counter).padStart(COUNTER_DIGIT_COUNT, '0')

export const assertVoidable = ({ status, paid }: InvoiceState): void => {
  getNextStatus(INVOICE_TRANSITIONS, status, 'void')
  if (paid > 0) {
    throw new RuleError('invalid_transition', `an invoice with paid ${paid} cannot be voided`, {
      reason: 'invoice_has_payments',
    })
  }
}
