import type { IsoDate } from './dates'
import type { InvoiceStatus } from './enums'
import { RuleError } from './errors'
import { getNextStatus, type TransitionTable } from './transitions'

const COUNTER_DIGIT_COUNT = 4

export const DEFAULT_OVERDUE_REMINDER_DAYS = 7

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
  /** The part of `total` that credit notes have taken back. */
  credited: number
  /** Payments, less refunds. */
  paid: number
}

export const isInvoiceUnpaid = ({ status }: Pick<InvoiceState, 'status'>): boolean =>
  UNPAID_INVOICE_STATUSES.includes(status)

export const isInvoiceOverdue = (invoice: { status: InvoiceStatus; dueDate: IsoDate }, today: IsoDate): boolean =>
  isInvoiceUnpaid(invoice) && invoice.dueDate < today

/** A negative balance is a refund due. Nothing is owed on a void invoice. */
export const calculateBalance = ({ status, total, credited, paid }: InvoiceState): number =>
  status === 'void' ? 0 : total - credited - paid

/** Returns the status of an issued invoice. It is paid with a balance of 0 or less, and so with a total of 0. */
export const getBilledStatus = ({ total, credited, paid }: Omit<InvoiceState, 'status'>): InvoiceStatus => {
  if (credited + paid >= total) {
    return 'paid'
  }
  return paid > 0 ? 'part_paid' : 'issued'
}

/** Returns the fields of an issued invoice after `increments` are added to its amounts. */
export const adjustInvoice = (
  invoice: InvoiceState,
  increments: Partial<Pick<InvoiceState, 'credited' | 'paid'>>,
): Omit<InvoiceState, 'total'> => {
  const amounts = {
    credited: invoice.credited + (increments.credited ?? 0),
    paid: invoice.paid + (increments.paid ?? 0),
  }
  return { ...amounts, status: getBilledStatus({ ...amounts, total: invoice.total }) }
}

export const formatInvoiceNumber = (prefix: string, counter: number): string =>
  prefix + String(counter).padStart(COUNTER_DIGIT_COUNT, '0')

/** An invoice is voided or credited, never both. A credit note is never voided. */
export const findVoidObstacle = ({
  credited,
  paid,
}: InvoiceState): 'invoice_credited' | 'invoice_has_payments' | null => {
  if (credited !== 0) {
    return 'invoice_credited'
  }
  return paid > 0 ? 'invoice_has_payments' : null
}

export const assertVoidable = (invoice: InvoiceState): void => {
  const { status, credited, paid } = invoice
  getNextStatus(INVOICE_TRANSITIONS, status, 'void')
  const reason = findVoidObstacle(invoice)
  if (reason) {
    throw new RuleError(
      'invalid_transition',
      `a document with credited ${credited} and paid ${paid} cannot be voided`,
      { reason },
    )
  }
}
