import { useEditedItem, useItemForm } from '@rentlark/app-core/items'
import type { Item } from '@rentlark/contract'
import { Fragment, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { FormFields, FormScreen, QueryView } from '../../components'
import { InlineActions } from '../../components/bookings/InlineActions'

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
          {!title && <InlineActions actions={form.revealActions} />}
        </Fragment>
      ))}
    </FormScreen>
  )
}

export const ItemFormScreen = (): ReactNode => (
  <QueryView query={useEditedItem()}>{(item) => <ItemForm item={item} />}</QueryView>
)

const styles = StyleSheet.create({ heading: { marginTop: 8 } })
