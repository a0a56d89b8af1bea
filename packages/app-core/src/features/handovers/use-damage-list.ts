import { incidentInputSchema } from '@rentlark/contract'
import { listChecklistChanges } from '@rentlark/domain'
import { useState } from 'react'
import { compact, defineForm, useApi, useBusiness, useTranslation, type RelatedListModel } from '../..'
import { useBookingPresenter } from '../bookings'
import { useRelatedIncidents } from '../incidents'
import type { HandoverState, HandoverSubject } from './use-handover'
import { useLossAction } from './use-loss-action'

/** The booking's incidents, with the action that records damage and its charge from the return inspection's findings. */
export const useDamageList = ({ booking, subjects, createList }: HandoverState): RelatedListModel => {
  const { t, translateValue } = useTranslation()
  const { membership } = useBusiness()
  const { describeLine } = useBookingPresenter()
  const api = useApi()
  const incidents = useRelatedIncidents({ bookingId: booking.id })
  const lossAction = useLossAction(booking)
  // A constant time lets a repeated submit keep its idempotency key.
  const [occurredAt] = useState(Date.now)

  const listNewIssues = (subject: HandoverSubject | undefined): string[] =>
    listChecklistChanges(subject?.pickup?.checklist ?? [], subject?.return?.checklist ?? [])
      .filter(({ to }) => to === 'issue')
      .map(({ label }) => translateValue('addons.checklist', label))
  /** Only its uploader can attach an image to another record. */
  const listImageKeys = (itemId: string): string[] => {
    const inspection = subjects.find(
      (subject) => subject.itemId === null || subject.itemId === itemId || subjects.length === 1,
    )?.return
    return inspection?.reporterId === membership.id ? inspection.imageKeys : []
  }

  const damagedSubject = subjects.find((subject) => listNewIssues(subject).length > 0)
  const findings =
    damagedSubject &&
    t('handovers.damage.newIssues', { labels: listNewIssues(damagedSubject).join(t('common.separators.list')) })
  const initialItemId = damagedSubject?.itemId ?? ''
  const form = defineForm({
    title: t('handovers.damage.record'),
    description: listImageKeys(initialItemId).length > 0 ? t('handovers.damage.photoHint') : undefined,
    schema: incidentInputSchema,
    initialValues: {
      itemId: initialItemId,
      description: damagedSubject?.return?.notes || (findings ?? ''),
      charge: { amount: '' },
    },
    fields: {
      itemId: booking.items.length > 1 && {
        type: 'select',
        label: t('common.item'),
        isOptional: true,
        options: booking.items.map((item) => ({ value: item.itemId, label: describeLine(item) })),
      },
      description: { type: 'multiline', label: t('handovers.damage.description') },
      'charge.amount': { type: 'amount', label: t('handovers.damage.amount'), isOptional: true },
    },
    toInput: ({ itemId, description, charge }, { parseAmount }) => ({
      bookingId: booking.id,
      itemId: itemId || undefined,
      type: 'damage' as const,
      occurredAt,
      description,
      imageKeys: listImageKeys(itemId),
      charge: charge.amount.trim()
        ? { label: t('pricing.charges.kinds.damage'), amount: parseAmount(charge.amount) }
        : undefined,
    }),
    submit: (body) => api.createIncident({ body }),
    successMessage: t('handovers.damage.recorded'),
  })

  return createList(incidents.query.data ?? [], {
    title: t('handovers.damage.title'),
    emptyHint: compact([t('handovers.damage.none'), findings]).join(t('common.separators.sentence')),
    viewAllRoute: incidents.viewAllRoute,
    actions: [...compact([lossAction]), { label: t('handovers.damage.record'), icon: 'incidents', form }],
  })
}
