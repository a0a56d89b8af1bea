import { itemInputSchema, type Item } from '@rentlark/contract'
import { ADDONS, LIMITS } from '@rentlark/domain'
import { useState } from 'react'
import {
  compact,
  createRevealAction,
  useApi,
  useAppForm,
  useBusiness,
  useEditedRecord,
  useNavigation,
  useTranslation,
  type Action,
  type Field,
  type FormModel,
  type QueryModel,
} from '../..'
import { listItemStatusOptions } from './item-options'
import { CATEGORY_SOURCE } from './item-sources'
import { useAttributeFields } from './use-attribute-fields'
import { useRateFields } from './use-rate-fields'
import { useUsageFields } from './use-usage-fields'

export interface ItemFormModel extends FormModel {
  /** The first section has no title. */
  sections: { title?: string; fields: Field[] }[]
  /** Reveal the other rates, the allowance and the stock, while they are hidden. */
  revealActions: Action[]
}

export const useEditedItem = (): QueryModel<Item | null> => {
  const { itemId } = useNavigation().params
  return useEditedRecord('getItem', itemId ? { itemId } : null)
}

/** Edits `item`, or creates one if it is null. */
export const useItemForm = (item: Item | null): ItemFormModel => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const { formatAmountInput, formatNumberInput } = formatter
  const { goBack, replace } = useNavigation()
  const api = useApi()
  const attributes = useAttributeFields(item?.attrs)
  const rates = useRateFields(item)
  const usage = useUsageFields(item)
  const [hasStockSection, setHasStockSection] = useState(
    ADDONS[business.industryAddon].hasStock || business.hasStockedItems || Boolean(item?.bufferDays || item?.code),
  )

  const form = useAppForm({
    title: t(item ? 'items.edit' : 'items.add'),
    schema: itemInputSchema,
    initialValues: {
      name: item?.name ?? '',
      category: item?.category ?? '',
      dailyRate: formatAmountInput(item?.dailyRate),
      ...rates.initialValues,
      ...usage.initialValues,
      deposit: formatAmountInput(item?.deposit || null),
      status: item?.status ?? 'available',
      attrs: attributes.initialTexts,
      description: item?.description ?? '',
      imageKeys: item?.imageKeys ?? [],
      stockQuantity: formatNumberInput(item?.stockQuantity ?? 1),
      bufferDays: formatNumberInput(item?.bufferDays ?? 0),
      code: item?.code ?? '',
    },
    fields: (values) => ({
      name: { type: 'text', label: t('common.name') },
      category: { type: 'suggest', label: t('items.category'), hint: t('items.categoryHint'), source: CATEGORY_SOURCE },
      dailyRate: { type: 'amount', label: t('items.dailyRate'), isOptional: rates.hasOtherRate(values) },
      deposit: { type: 'amount', label: t('items.deposit'), isOptional: true },
      ...rates.specs,
      ...usage.specs,
      status: {
        type: 'choice',
        label: t('common.status'),
        hint: values.status === 'available' ? undefined : t('items.statusHint'),
        options: listItemStatusOptions(t),
      },
      ...attributes.specs,
      description: {
        type: 'multiline',
        label: t('items.description'),
        hint: t('items.descriptionHint'),
        isOptional: true,
      },
      imageKeys: {
        type: 'images',
        label: t('items.photos'),
        maxCount: LIMITS.itemImageCount,
        isUploadedDirectly: true,
        isOptional: true,
      },
      stockQuantity: hasStockSection && {
        type: 'integer',
        label: t('items.stockQuantity'),
        hint: t('items.stockHint'),
      },
      bufferDays: hasStockSection && { type: 'integer', label: t('items.bufferDays'), hint: t('items.bufferHint') },
      code: hasStockSection && { type: 'text', label: t('items.code'), hint: t('items.codeHint'), isOptional: true },
    }),
    toInput: (values, { parseAmount, parseNumber }) => ({
      ...values,
      dailyRate: parseAmount(values.dailyRate) ?? (rates.hasOtherRate(values) ? 0 : undefined),
      ...rates.parseValues(values),
      ...usage.parseValues(values),
      deposit: parseAmount(values.deposit) ?? 0,
      attrs: attributes.parseEdits(values.attrs),
      stockQuantity: parseNumber(values.stockQuantity) ?? 1,
      bufferDays: parseNumber(values.bufferDays) ?? 0,
    }),
    validate: (values) => attributes.validateEdits(values.attrs),
    submit: async (body) => {
      await (item ? api.updateItem({ itemId: item.id, body }) : api.createItem({ body }))
      if (item?.status === 'available' && body.status !== 'available') {
        // The item's screen lists the bookings that the new status affects.
        replace({ name: 'item', itemId: item.id })
      } else {
        goBack(item ? { name: 'item', itemId: item.id } : { name: 'items' })
      }
    },
    successMessage: t('items.saved'),
  })

  const pickFields = (...names: (keyof typeof form.values)[]): Field[] =>
    form.fields.filter((field) => names.some((name) => name === field.name.split('.')[0]))

  return {
    ...form,
    sections: [
      { fields: pickFields('name', 'category', 'dailyRate', 'deposit', 'taxRateId') },
      { title: t('items.rates'), fields: pickFields('weeklyRate', 'monthlyRate', 'flatRate') },
      { title: t('handovers.usage.title'), fields: pickFields('dailyAllowance', 'usagePrice') },
      { title: t('items.stock'), fields: pickFields('stockQuantity', 'bufferDays', 'code') },
      { title: t('items.details'), fields: pickFields('status', 'attrs', 'description', 'imageKeys') },
    ].filter(({ fields }) => fields.length > 0),
    revealActions: compact([
      rates.revealAction,
      usage.revealAction,
      !hasStockSection && createRevealAction(t('items.stockSection'), () => setHasStockSection(true)),
    ]),
  }
}
