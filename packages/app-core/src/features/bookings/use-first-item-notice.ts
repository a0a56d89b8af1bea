import { itemInputSchema } from '@rentlark/contract'
import { ADDONS } from '@rentlark/domain'
import { defineForm, useApi, useApiQuery, useBusiness, useTranslation, type Notice } from '../..'

/** While the business has no items, offers to add one in a dialog over the booking form, which keeps its values. */
export const useFirstItemNotice = (isEnabled: boolean, selectItem: (itemId: string) => void): Notice | null => {
  const { t } = useTranslation()
  const { hasStock } = ADDONS[useBusiness().business.industryAddon]
  const api = useApi()
  const items = useApiQuery('listItems', isEnabled ? { query: { limit: 1 } } : null, { isTransient: true }).data?.data
  if (!isEnabled || items?.length !== 0) {
    return null
  }

  const form = defineForm({
    title: t('items.add'),
    schema: itemInputSchema,
    initialValues: { name: '', category: '', dailyRate: '', deposit: '', stockQuantity: '1' },
    fields: {
      name: { type: 'text', label: t('common.name') },
      category: { type: 'text', label: t('items.category') },
      dailyRate: { type: 'amount', label: t('items.dailyRate') },
      deposit: { type: 'amount', label: t('items.deposit'), isOptional: true },
      stockQuantity: hasStock && { type: 'integer', label: t('items.stockQuantity'), hint: t('items.stockHint') },
    },
    toInput: (values, { parseAmount, parseNumber }) => ({
      ...values,
      dailyRate: parseAmount(values.dailyRate),
      deposit: parseAmount(values.deposit) ?? 0,
      stockQuantity: parseNumber(values.stockQuantity) ?? 1,
    }),
    submit: async (body) => selectItem((await api.createItem({ body })).id),
    successMessage: t('items.saved'),
  })
  return {
    tone: 'info',
    title: t('bookings.form.noItems'),
    actions: [{ label: t('dashboard.setup.steps.hasItem.label'), icon: 'add', form }],
  }
}
