import type { HandoverKind } from '@rentlark/domain'
import { compact, useDownloadAction, useFormatter, useTranslation, type Badge, type RelatedRecord } from '../..'
import { useBookingPresenter } from '../bookings'
import { getIssueBadge, useMeterLabel } from '../inspections'
import type { HandoverState, HandoverSubject } from './use-handover'

export interface HandoverPresenter {
  describeSubject: (subject: HandoverSubject) => string
  /** One record per subject, inspected or not. */
  listInspectionRecords: (kind: HandoverKind) => RelatedRecord[]
  /** Newest first. */
  agreementRecords: RelatedRecord[]
  /** Null for a booking with no deposit. */
  depositRecord: RelatedRecord | null
}

/** The rows that show what a pickup or a return has recorded so far. */
export const useHandoverPresenter = ({
  booking,
  subjects,
  agreements,
}: Pick<HandoverState, 'booking' | 'subjects' | 'agreements'>): HandoverPresenter => {
  const { t } = useTranslation()
  const { formatAmount, formatDateTime, formatNumber } = useFormatter()
  const { describeLine } = useBookingPresenter()
  const createDownloadAction = useDownloadAction()
  const meterLabel = useMeterLabel()
  const unsentBadge: Badge = { label: t('handovers.states.unsent'), tone: 'warning' }
  const { deposit, depositBalance } = booking

  const describeSubject: HandoverPresenter['describeSubject'] = ({ itemId }) => {
    const line = booking.items.find((item) => item.itemId === itemId)
    return line ? describeLine(line) : t(`handovers.inspection.${subjects.length === 1 ? 'allItems' : 'otherItems'}`)
  }

  const getInspectionRecord = (kind: HandoverKind, subject: HandoverSubject): RelatedRecord => {
    const inspection = subject[kind]
    const record = {
      key: `${kind}:${subject.itemId}`,
      title: subjects.length === 1 ? t(`inspections.titles.${kind}`) : describeSubject(subject),
    }
    if (!inspection) {
      return { ...record, badges: [{ label: t('handovers.states.missing'), tone: 'neutral' }] }
    }
    const { id, at, reading, photoCount } = inspection
    const facts = compact([
      reading !== null && t('common.labeledValue', { label: meterLabel, value: formatNumber(reading) }),
      photoCount > 0 && t('media.photoCount', { count: photoCount }),
    ])
    return {
      ...record,
      lines: compact([formatDateTime(at), facts.join(' · ')]),
      badges: compact([getIssueBadge(t, inspection), !id && unsentBadge]),
      route: id ? { name: 'inspection', inspectionId: id } : undefined,
    }
  }

  return {
    describeSubject,
    listInspectionRecords: (kind) => subjects.map((subject) => getInspectionRecord(kind, subject)),
    agreementRecords: [...agreements].reverse().map(({ id, signerName, signedAt, start, end, subtotal }) => {
      // An automatic renewal changes the end and the price as the agreement says it will.
      const isOutdated =
        start !== booking.start || (!booking.autoRenew && (end !== booking.end || subtotal !== booking.subtotal))
      const title = t('handovers.agreement.numberedTitle', { number: booking.number })
      return {
        key: id ?? String(signedAt),
        title: t('handovers.agreement.title'),
        lines: [t('handovers.agreement.signedBy', { name: signerName, time: formatDateTime(signedAt) })],
        badges: compact<Badge>([
          { label: t('handovers.states.signed'), tone: 'success' },
          !id && unsentBadge,
          isOutdated && { label: t('handovers.states.outdated'), tone: 'neutral' },
        ]),
        actions: id
          ? [createDownloadAction('getAgreementPdf', { agreementId: id }, { label: t('pdf.open'), title })]
          : [],
      }
    }),
    depositRecord:
      deposit + depositBalance === 0
        ? null
        : {
            key: 'deposit',
            title: t('handovers.agreement.deposit'),
            trailingText: formatAmount(deposit),
            badges: [
              depositBalance === 0
                ? { label: t('handovers.states.uncollected'), tone: 'neutral' }
                : {
                    label: t('handovers.states.held', { amount: formatAmount(depositBalance) }),
                    tone: depositBalance < deposit ? 'warning' : 'success',
                  },
            ],
          },
  }
}
