import { dateSchema, itemBlockInputSchema, type ItemBlock } from '@rentlark/contract'
import { addDays, extendToOneDay, ITEM_BLOCK_KINDS } from '@rentlark/domain'
import {
  useApi,
  useApiQuery,
  useAppForm,
  useBusiness,
  useEditedRecord,
  useNavigation,
  useTranslation,
  type Action,
  type QueryModel,
} from '../..'
import { useDefaultEnd, useRefusalNotices, type ReservationFormModel } from '../bookings'
import { useItemSource } from '../items'
import { useBlockActions } from './use-block-actions'

export const useEditedItemBlock = (): QueryModel<ItemBlock | null> => {
  const { blockId } = useNavigation().params
  return useEditedRecord('getItemBlock', blockId ? { blockId } : null)
}

/** Edits `block`, or creates one if it is null. The route can preset `itemId`, `start`, `end` and `qty`. */
export const useItemBlockForm = (block: ItemBlock | null): ReservationFormModel & { menuActions: Action[] } => {
  const { t } = useTranslation()
  const { business } = useBusiness()
  const { query, goBack } = useNavigation()
  const api = useApi()
  const source = useItemSource()
  const closeForm = ({ itemId }: ItemBlock): void => goBack({ name: 'item', itemId })
  const listActions = useBlockActions(closeForm)
  const presetStart = dateSchema.safeParse(query.start).data ?? business.today

  const form = useAppForm({
    title: t(block ? 'itemBlocks.edit' : 'itemBlocks.add'),
    description: t('itemBlocks.description'),
    schema: itemBlockInputSchema,
    initialValues: {
      ...extendToOneDay(block ?? { start: presetStart, end: dateSchema.safeParse(query.end).data ?? presetStart }),
      itemId: block?.itemId ?? query.itemId ?? '',
      kind: block?.kind ?? 'maintenance',
      qty: String(block?.qty ?? query.qty ?? 1),
      note: block?.note ?? '',
    },
    fields: ({ start }) => ({
      itemId: { type: 'picker', label: t('common.item'), source, isDisabled: block !== null },
      kind: {
        type: 'choice',
        label: t('common.reason'),
        options: ITEM_BLOCK_KINDS.map((value) => ({ value, label: t(`itemBlocks.kinds.${value}`) })),
      },
      start: { type: 'date', label: t('itemBlocks.start') },
      end: {
        type: 'date',
        label: t('itemBlocks.end'),
        minDate: dateSchema.safeParse(start).success ? addDays(start, 1) : undefined,
      },
      qty: { type: 'integer', label: t('common.quantity') },
      note: { type: 'text', label: t('itemBlocks.note'), hint: t('itemBlocks.noteHint'), isOptional: true },
    }),
    toInput: (values, { parseNumber }) => ({ ...values, qty: parseNumber(values.qty) ?? 0 }),
    validate: ({ start, end }) => ({ end: end !== '' && end === start && t('itemBlocks.endTooEarly') }),
    submit: async (body) =>
      closeForm(await (block ? api.updateItemBlock({ blockId: block.id, body }) : api.createItemBlock({ body }))),
    successMessage: t('itemBlocks.saved'),
  })

  useDefaultEnd(
    form.values,
    block || query.end ? null : (end) => form.methods.setValue('end', end, { shouldDirty: true }),
  )
  const { itemId, qty } = form.values
  const { stockQuantity = 1 } = useApiQuery('getItem', itemId ? { itemId } : null).data ?? {}
  return {
    ...form,
    ...useRefusalNotices(form, { offersSwap: true }),
    fields: form.fields.filter(({ name }) => name !== 'qty' || stockQuantity > 1 || qty !== '1'),
    menuActions: block ? listActions(block) : [],
  }
}
