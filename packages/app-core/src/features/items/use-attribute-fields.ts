import { isValidAttribute, type ItemAttributes, type ItemField } from '@rentlark/domain'
import { useFormatter, useInputParsers, useTranslation, type DetailRow, type FieldSpec, type InputSpec } from '../..'
import { useItemLabels } from './use-item-labels'

const ERROR_KEYS = {
  text: 'validation.invalid',
  choice: 'validation.invalid',
  boolean: 'validation.invalid',
  integer: 'validation.not_integer',
  decimal: 'validation.invalid_number',
  year: 'items.invalidYear',
} as const

/** An item's attributes, as the add-on's form fields and as text. `texts` are the values of those fields. */
interface AttributeFields {
  rows: DetailRow[]
  specs: Record<`attrs.${string}`, FieldSpec>
  initialTexts: ItemAttributes
  /** Returns only the edited attributes, so that a save never reverts a newer meter reading. */
  parseEdits: (texts: ItemAttributes) => ItemAttributes
  validateEdits: (texts: ItemAttributes) => Record<string, string | false>
}

const isQuantity = ({ type }: ItemField): boolean => type === 'integer' || type === 'decimal'

export const useAttributeFields = (attrs: ItemAttributes = {}): AttributeFields => {
  const { t, translateValue } = useTranslation()
  const { formatNumber, formatNumberInput } = useFormatter()
  const { parseNumber } = useInputParsers()
  const { itemFields } = useItemLabels().addon

  const mapFields = <Value>(getValue: (field: ItemField) => Value, prefix = ''): Record<string, Value> =>
    Object.fromEntries(itemFields.map((field) => [prefix + field.key, getValue(field)]))
  const getLabel = (key: string): string => translateValue('addons.fields', key)

  const formatValue = (field: ItemField, formatQuantity: (value: number) => string): string => {
    const value = attrs[field.key] ?? ''
    return value && isQuantity(field) && isValidAttribute(field, value) ? formatQuantity(Number(value)) : value
  }

  const createRow = (field: ItemField): DetailRow => {
    const text = formatValue(field, formatNumber)
    return { label: getLabel(field.key), text: field.type === 'text' ? text : translateValue('addons.options', text) }
  }

  const getInputSpec = (field: ItemField): InputSpec => {
    if (field.type === 'choice' || field.type === 'boolean') {
      const values = field.type === 'choice' ? field.options : ['true', 'false']
      return {
        type: 'select',
        options: values.map((value) => ({ value, label: translateValue('addons.options', value) })),
      }
    }
    return { type: field.type === 'year' ? 'integer' : field.type }
  }

  const initialTexts = mapFields((field) => formatValue(field, formatNumberInput))

  const parseEdits = (texts: ItemAttributes): ItemAttributes =>
    Object.fromEntries(
      itemFields.flatMap((field) => {
        const text = texts[field.key] ?? ''
        const value = isQuantity(field) ? String(parseNumber(text) ?? '') : text.trim()
        return text === initialTexts[field.key] ? [] : [[field.key, value]]
      }),
    )

  return {
    rows: [
      ...itemFields.filter(({ key }) => attrs[key]).map(createRow),
      // These come from an earlier add-on, or through the API.
      ...Object.entries(attrs)
        .filter(([key]) => !itemFields.some((field) => field.key === key))
        .map(([key, text]) => ({ label: getLabel(key), text })),
    ],
    specs: mapFields((field) => ({ ...getInputSpec(field), label: getLabel(field.key), isOptional: true }), 'attrs.'),
    initialTexts,
    parseEdits,
    validateEdits: (texts) => {
      const edits = parseEdits(texts)
      return mapFields(
        (field) => !isValidAttribute(field, edits[field.key] ?? '') && t(ERROR_KEYS[field.type]),
        'attrs.',
      )
    },
  }
}
