import { compact } from '@rentlark/app-core'
import type { BookingFormModel, ItemRowsModel, ServiceChoicesModel } from '@rentlark/app-core/bookings'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  ActionButton,
  AmountList,
  Caption,
  FormField,
  FormFields,
  FormScreen,
  IconButton,
  Section,
  ToggleRow,
} from '..'
import { NoticeList } from './NoticeList'
import { PriceOptions } from './PriceOptions'

const ItemRows = ({ items: { rows, addAction } }: { items: ItemRowsModel }): ReactNode => (
  <>
    {rows.map(({ key, itemField, quantityField, removal }) => (
      <View key={key} style={styles.row}>
        <View style={styles.wideField}>
          <FormField field={itemField} />
        </View>
        <View style={styles.quantity}>
          <FormField field={quantityField} />
        </View>
        {removal && (
          <View style={styles.removal}>
            <IconButton icon="delete" label={removal.label} onPress={removal.removeRow} />
          </View>
        )}
      </View>
    ))}
    <View style={styles.addition}>
      <ActionButton action={addAction} variant="text" />
    </View>
  </>
)

const ServiceChoices = ({ services: { title, choices, loadAction } }: { services: ServiceChoicesModel }): ReactNode => (
  <Section title={title} actions={compact([loadAction])}>
    {choices.map(({ key, label, description, quantityField, toggleSelection }) => (
      <View key={key} style={[styles.row, styles.centered]}>
        <View style={styles.wideField}>
          <ToggleRow
            role="checkbox"
            label={label}
            description={description}
            value={quantityField !== null}
            onChange={toggleSelection}
          />
        </View>
        {quantityField && (
          <View style={styles.quantity}>
            <FormField field={quantityField} />
          </View>
        )}
      </View>
    ))}
  </Section>
)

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
      {form.dateFields.length > 0 && (
        <View style={styles.row}>
          {form.dateFields.map((field) => (
            <View key={field.name} style={styles.wideField}>
              <FormField field={field} />
            </View>
          ))}
        </View>
      )}
      {form.items && <ItemRows items={form.items} />}
      <NoticeList notices={form.notices} />
      {form.services && <ServiceChoices services={form.services} />}
      {form.priceOptions && <PriceOptions options={form.priceOptions} />}
      {price && (
        <Section title={price.title}>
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
  wideField: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  quantity: { width: 80 },
  removal: { justifyContent: 'flex-end', marginHorizontal: -8 },
  addition: { alignItems: 'flex-start', margin: -8 },
  stale: { opacity: 0.7 },
})
