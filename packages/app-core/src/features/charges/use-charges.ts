import {
  chargeInputSchema,
  describePriceLine,
  describeTax,
  type Booking,
  type Charge,
  type Incident,
} from '@rentlark/contract'
import { ADDONS, CHARGE_KINDS, createChargeLine, type ChargeKind } from '@rentlark/domain'
import {
  compact,
  defineForm,
  useApi,
  useApiQuery,
  useBusiness,
  useTranslation,
  type Action,
  type AnyFormDefinition,
  type RelatedListModel,
  type RelatedRecord,
} from '../..'
import { useTaxRates } from '../pricing'

/** Returns the definition of a dialog that corrects `charge` if it has an id, and otherwise adds one with its fields. */
const useChargeForm = (
  bookingId: string,
  booking: Booking | undefined,
): ((title: string, charge: Partial<Charge>) => AnyFormDefinition) => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const { taxRateField } = useTaxRates(booking?.pricesIncludeTax)
  const api = useApi()
  const { chargeKinds } = ADDONS[business.industryAddon]
  const getKindName = (kind: ChargeKind): string => t(`pricing.charges.kinds.${kind}`)

  return (title, { id: chargeId, kind, label = '', amount, date = business.today, taxRateId, incidentId }) =>
    defineForm({
      title,
      description: t(chargeId ? 'pricing.charges.correctionHint' : 'pricing.charges.additionHint'),
      schema: chargeInputSchema,
      initialValues: {
        kind: kind ?? ('' as ChargeKind | ''),
        amount: formatter.formatAmountInput(amount),
        label: kind && label === getKindName(kind) ? '' : label,
        date,
        taxRateId: taxRateId ?? '',
      },
      fields: {
        kind: {
          type: 'select',
          label: t('common.type'),
          options: CHARGE_KINDS.filter((value) => value === kind || chargeKinds.includes(value)).map((value) => ({
            value,
            label: getKindName(value),
          })),
        },
        amount: { type: 'amount', label: t('common.amount') },
        label: {
          type: 'text',
          label: t('pricing.charges.label'),
          hint: t('pricing.charges.labelHint'),
          isOptional: true,
        },
        date: { type: 'date', label: t('common.date') },
        taxRateId: taxRateField,
      },
      toInput: (values, { parseAmount }) => ({
        kind: values.kind || undefined,
        amount: parseAmount(values.amount),
        label: values.label.trim() || getKindName(values.kind || 'other'),
        date: values.date,
        taxRateId: values.taxRateId || null,
        incidentId,
      }),
      submit: (body) =>
        chargeId ? api.updateCharge({ bookingId, chargeId, body }) : api.createCharge({ bookingId, body }),
      successMessage: t('pricing.charges.saved'),
    })
}

/** The charges of a booking, or of one of its incidents. `actions` is empty for a client. */
const useCharges = (bookingId: string, incidentId?: string): RelatedListModel & { actions: Action[] } => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()
  const api = useApi()
  const query = useApiQuery('getBooking', { bookingId })
  const defineChargeForm = useChargeForm(bookingId, query.data)
  const addLabel = t(incidentId ? 'pricing.charges.addDamage' : 'pricing.charges.add')

  const listActions = (charge: Charge): Action[] => [
    { label: t('common.edit'), icon: 'edit', form: defineChargeForm(t('pricing.charges.edit'), charge) },
    {
      label: t('common.remove'),
      icon: 'delete',
      variant: 'destructive',
      confirmation: {
        title: t('pricing.charges.removeTitle', { label: charge.label }),
        message: t('pricing.charges.removeMessage'),
      },
      perform: () => api.deleteCharge({ bookingId, chargeId: charge.id }),
      successMessage: t('pricing.charges.removed'),
    },
  ]
  const summarizeCharge = (charge: Charge): RelatedRecord => {
    const { description } = describePriceLine(createChargeLine(charge), { t, formatter })
    return {
      key: charge.id,
      title: charge.label,
      lines: [compact([description, charge.taxName && describeTax(charge, { t, formatter })]).join(' · ')],
      trailingText: formatter.formatAmount(charge.amount),
      route: charge.incidentId && !incidentId ? { name: 'incident', incidentId: charge.incidentId } : undefined,
      menuActions: isManager ? listActions(charge) : [],
    }
  }
  const charges = query.data?.charges.filter((charge) => !incidentId || charge.incidentId === incidentId)
  const form = defineChargeForm(addLabel, incidentId ? { kind: 'damage', incidentId } : {})

  return {
    title: t('pricing.charges.title'),
    actions: isManager ? [{ label: addLabel, icon: 'add', form }] : [],
    query: { ...query, data: charges?.map(summarizeCharge) },
  }
}

/** `list` is hidden while it is empty, so `actions` go beside the booking's price. */
export const useBookingCharges = ({ id }: Pick<Booking, 'id'>): { list: RelatedListModel; actions: Action[] } => {
  const { actions, ...list } = useCharges(id)
  return { list, actions }
}

export const useIncidentCharges = ({ id, bookingId }: Incident): RelatedListModel => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  return { ...useCharges(bookingId, id), emptyHint: isManager ? t('pricing.charges.noneForIncident') : undefined }
}
