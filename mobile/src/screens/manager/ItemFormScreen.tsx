import { useEditedItem, useItemForm } from '@rentlark/app-core/items'
import type { Item } from '@rentlark/contract'
import { Fragment, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { ActionButton, FormFields, FormScreen, QueryView } from '../../components'

const ItemForm = ({ item }: { item: Item | null }): ReactNode => {
  const form = useItemForm(item)
  return (
    <FormScreen form={form}>
      {form.sections.map(({ title, fields }) => (
        <Fragment key={title ?? ''}>
          {title ? (
            <Text role="heading" variant="titleMedium" style={styles.heading}>
              {title}
            </Text>
          ) : null}
          <FormFields fields={fields} />
          {!title &&
            form.priceActions.map((action) => <ActionButton key={action.label} action={action} variant="text" />)}
        </Fragment>
      ))}
      {form.stockAction && <ActionButton action={form.stockAction} variant="text" />}
    </FormScreen>
  )
}

export const ItemFormScreen = (): ReactNode => (
  <QueryView query={useEditedItem()}>{(item) => <ItemForm item={item} />}</QueryView>
)

const styles = StyleSheet.create({ heading: { marginTop: 8 } })
