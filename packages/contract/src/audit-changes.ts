import {
  getAuditFormat,
  type AuditField,
  type AuditFormat,
  type AuditRecordType,
  type Discount,
  type Formatter,
} from '@rentlark/domain'
import type { Translator } from '@rentlark/lang'
import type { AuditLogEvent } from './resources/audit-events'
import type { BookingItem, PendingChange } from './resources/bookings'

const MAX_TEXT_LENGTH = 200
const CONTEXT_LENGTH = 40

export interface AuditWording extends Pick<Translator, 't' | 'translateValue'> {
  formatter: Formatter
}

export interface ChangeContent {
  label: string
  /** Null if there was no value, or if `to` says it all. */
  from: string | null
  to: string
}

interface FieldContext extends AuditWording {
  event: AuditLogEvent
  field: string
}

type VisibleFormat = Exclude<AuditFormat, 'hidden'>
type Line = Pick<BookingItem, 'name' | 'qty'> & Partial<BookingItem>

/** The messages that name the values of a field, by record type where they differ. */
const CHOICE_SCOPES: Record<AuditField<'choice'>, string | Partial<Record<AuditRecordType, string>>> = {
  billingPeriod: 'pricing.billing.periods',
  checklist: 'addons.checklist',
  industryAddon: 'addons.names',
  kind: { charge: 'pricing.charges.kinds', item_block: 'itemBlocks.kinds' },
  method: 'payments.methods',
  onboarding: 'clients.states',
  per: 'services.units',
  requiredDocTypes: 'documents.types',
  resource: 'navigation',
  role: 'navigation.roles',
  status: {
    booking: 'bookings.statuses',
    incident: 'incidents.statuses',
    invoice: 'invoices.statuses',
    item: 'items.statuses',
    payment: 'payments.statuses',
  },
  type: 'itemCompliance.types',
}

const formatChoice = (value: string, { translateValue, event, field }: FieldContext): string => {
  const scopes = CHOICE_SCOPES[field as AuditField<'choice'>]
  const scope = typeof scopes === 'string' ? scopes : scopes[event.recordType]
  return scope ? translateValue(scope, value) : ''
}

const formatLine = ({ name, identifier, qty, priceOverride }: Line, { t, formatter }: FieldContext): string => {
  const text = [
    qty > 1 && `${formatter.formatNumber(qty)} ×`,
    identifier ? t('common.annotatedText', { text: name, note: identifier }) : name,
  ]
    .filter(Boolean)
    .join(' ')
  return typeof priceOverride === 'number'
    ? t('audit.values.atPrice', { text, price: formatter.formatAmount(priceOverride) })
    : text
}

/** Each function formats one value that is not empty, or one element of a list. */
const VALUE_FORMATTERS: Record<
  Exclude<VisibleFormat, 'attributes' | 'images'>,
  (value: never, context: FieldContext) => string
> = {
  amount: (amount: number, { formatter }) => formatter.formatAmount(amount),
  boolean: (value: boolean, { t }) => t(value ? 'common.yes' : 'common.no'),
  choice: formatChoice,
  date: (date: string, { formatter }) => formatter.formatDate(date),
  discount: ({ type, value }: Discount, { formatter }) =>
    type === 'percent' ? formatter.formatPercent(value) : formatter.formatAmount(value),
  lines: formatLine,
  number: (value: number, { formatter }) => formatter.formatNumber(value),
  pendingChange: (change: PendingChange, context) =>
    [
      context.formatter.formatDateRange(change),
      ...[...(change.quantities ?? []), ...change.services].map((line) => formatLine(line, context)),
    ].join(' · '),
  percent: (percent: number, { formatter }) => formatter.formatPercent(percent),
  reference: (id: string, { event }) => event.referenceNames[id] ?? '',
  rejection: ({ reason }: { reason: string }) => reason,
  text: (text: string) => text,
  time: (time: string, { formatter }) => formatter.formatTime(time),
}

/** Shortens two long texts to the part in which they first differ. */
const shortenTexts = (texts: string[]): string[] => {
  const [first = [], second = []] = texts.map((text) => [...text])
  const differenceIndex = [...first, ''].findIndex((character, index) => character !== second[index])
  const start =
    Math.max(first.length, second.length) > MAX_TEXT_LENGTH ? Math.max(0, differenceIndex - CONTEXT_LENGTH) : 0
  const end = start + MAX_TEXT_LENGTH
  return [first, second].map(
    (characters) =>
      `${start > 0 ? '…' : ''}${characters.slice(start, end).join('')}${characters.length > end ? '…' : ''}`,
  )
}

const compareTexts = (label: string, texts: string[], { t }: AuditWording): ChangeContent[] => {
  const [from, to] = shortenTexts(texts)
  return texts[0] === texts[1] ? [] : [{ label, from: from || null, to: to || t('audit.values.none') }]
}

/** Names only the elements that were removed or added. */
const compareLists = (
  label: string,
  [from = [], to = []]: string[][],
  wording: AuditWording,
  joinElements = (elements: string[]) => elements.join(wording.t('common.separators.list')),
): ChangeContent[] => {
  const subtractList = (list: string[], other: string[]): string => {
    const elements = list.filter((element) => !other.includes(element))
    return elements.length > 0 ? joinElements(elements) : ''
  }
  const removed = subtractList(from, to)
  const added = subtractList(to, from)
  const isOneSided = Boolean(removed) !== Boolean(added)
  const summary = wording.t(added ? 'audit.values.added' : 'audit.values.removed', { text: added || removed })
  return compareTexts(label, isOneSided ? ['', summary] : [removed, added], wording)
}

const compareAttributes = (values: (Record<string, string> | null)[], wording: AuditWording): ChangeContent[] => {
  const maps = values.map((attributes) => new Map(Object.entries(attributes ?? {})))
  return [...new Set(maps.flatMap((map) => [...map.keys()]))].flatMap((key) =>
    compareTexts(
      wording.translateValue('addons.fields', key),
      maps.map((map) => wording.translateValue('addons.options', map.get(key) ?? '')),
      wording,
    ),
  )
}

const describeChange = (values: unknown[], context: FieldContext): ChangeContent[] => {
  const { t, field } = context
  const format = getAuditFormat(field)
  if (format === 'hidden' || format === 'attributes') {
    return format === 'hidden' ? [] : compareAttributes(values as Record<string, string>[], context)
  }
  const label = t(`audit.fields.${field as AuditField<typeof format>}`)
  const lists = values.map((value) => [value ?? []].flat() as never[])
  if (format === 'images') {
    const [from = [], to = []] = lists
    return [
      [from, from.filter((key) => to.includes(key))],
      [to.filter((key) => from.includes(key)), to],
    ].flatMap((pair) =>
      compareLists(label, pair, context, ({ length: count }) => t('audit.values.imageCount', { count })),
    )
  }
  const texts = lists.map((list) => list.map((element) => VALUE_FORMATTERS[format](element, context)))
  return values.some(Array.isArray)
    ? compareLists(label, texts, context)
    : compareTexts(
        label,
        texts.map((list) => list.join('')),
        context,
      )
}

/** Whether the event's sentence already says what became of `field`. */
const isImpliedByAction = (field: string, { action }: AuditLogEvent): boolean =>
  field === 'pendingChange'
    ? action === 'change_approved'
    : (field === 'status' || field === 'onboarding') && action !== 'created' && action !== 'updated'

// PostgreSQL orders the keys of a JSON object by length, which would put the end before the start.
const LEADING_FIELDS = ['name', 'resource', 'start', 'end']

/** Returns the old and the new value of each field that the event changed, as users read them. */
export const describeAuditChanges = (event: AuditLogEvent, wording: AuditWording): ChangeContent[] =>
  [...new Set([...LEADING_FIELDS, ...Object.keys(event.changes)])].flatMap((field) => {
    const change = event.changes[field]
    return change && !isImpliedByAction(field, event)
      ? describeChange([change.from, change.to], { ...wording, event, field })
      : []
  })
