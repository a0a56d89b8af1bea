import { compact, type Field } from '@rentlark/app-core'
import type { BookingFormModel, ServiceChoicesModel } from '@rentlark/app-core/bookings'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  AmountList,
  Caption,
  FormField,
  FormFields,
  FormScreen,
  MIN_DATE_INPUT_WIDTH,
  Section,
  ToggleRow,
  useTextLayout,
} from '..'
import { InlineActions } from './InlineActions'
import { ItemRows, MIN_NAME_WIDTH, QUANTITY_WIDTH } from './ItemRows'
import { NoticeList } from './NoticeList'
import { PriceOptions } from './PriceOptions'

const FieldRow = ({ fields }: { fields: Field[] }): ReactNode => {
  const { getColumnStyle } = useTextLayout()
  return (
    fields.length > 0 && (
      <View style={styles.row}>
        {fields.map((field) => (
          <View key={field.name} style={getColumnStyle(MIN_DATE_INPUT_WIDTH)}>
            <FormField field={field} />
          </View>
        ))}
      </View>
    )
  )
}

const ServiceChoices = ({ services: { title, choices, loadAction } }: { services: ServiceChoicesModel }): ReactNode => {
  const { getColumnStyle, scaleLength } = useTextLayout()
  return (
    <Section title={title} actions={compact([loadAction])}>
      {choices.map(({ key, label, description, quantityField, toggleSelection }) => (
        <View key={key} style={[styles.row, styles.centered]}>
          <View style={getColumnStyle(MIN_NAME_WIDTH)}>
            <ToggleRow
              role="checkbox"
              label={label}
              description={description}
              value={quantityField !== null}
              onChange={toggleSelection}
            />
          </View>
          {quantityField && (
            <View style={{ width: scaleLength(QUANTITY_WIDTH) }}>
              <FormField field={quantityField} />
            </View>
          )}
        </View>
      ))}
    </Section>
  )
}

/** The total stays in view above the submit buttons. */
export const BookingFormLayout = ({ form }: { form: BookingFormModel }): ReactNode => {
  const { price } = form
  const totalRow = price?.rows.filter(({ isTotal }) => isTotal).pop()
  return (
    <FormScreen
      form={form}
      secondaryActions={form.secondaryActions}
      footer={totalRow && <AmountList rows={[totalRow]} />}
    >
      {form.clientField && <FormField field={form.clientField} />}
      <InlineActions actions={[form.clientAction]} />
      <FieldRow fields={form.dateFields} />
      <FieldRow fields={form.timeFields} />
      <InlineActions actions={[form.timeAction]} />
      {form.items && <ItemRows items={form.items} />}
      <NoticeList notices={form.notices} />
      {form.services && <ServiceChoices services={form.services} />}
      {form.priceOptions && <PriceOptions options={form.priceOptions} />}
      {price && (
        <Section title={price.title} actions={price.actions}>
          <View aria-live="polite" aria-busy={price.isStale} style={price.isStale && styles.stale}>
            {price.hint ? <Caption>{price.hint}</Caption> : <AmountList rows={price.rows} />}
          </View>
        </Section>
      )}
      {price?.schedule && (
        <Section title={price.schedule.title}>
          <AmountList rows={price.schedule.rows} />
        </Section>
      )}
      <FormFields fields={form.fields} />
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  centered: { alignItems: 'center' },
  stale: { opacity: 0.7 },
})
