import { Box } from '@mui/material'
import type { Field } from '@rentlark/app-core'
import { useEditedItem, useItemForm } from '@rentlark/app-core/items'
import type { Item } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { ActionButton, FormFields, FormPage, QueryView, Section } from '@/components'

const isWide = ({ type }: Field): boolean => type === 'choice' || type === 'multiline' || type === 'images'

const ItemForm = ({ item }: { item: Item | null }): ReactNode => {
  const form = useItemForm(item)
  return (
    <FormPage form={form} backRoute={{ name: 'items' }}>
      {form.sections.map(({ title, fields }) => (
        <Section key={title ?? ''} title={title}>
          {!fields.every(isWide) && <FormFields fields={fields.filter((field) => !isWide(field))} columnCount={2} />}
          {fields.some(isWide) && <FormFields fields={fields.filter(isWide)} />}
          {!title && form.revealActions.length > 0 && (
            <Box sx={{ m: -1 }}>
              {form.revealActions.map((action) => (
                <ActionButton key={action.label} action={action} variant="text" />
              ))}
            </Box>
          )}
        </Section>
      ))}
    </FormPage>
  )
}

const ItemEditor = (): ReactNode => <QueryView query={useEditedItem()}>{(item) => <ItemForm item={item} />}</QueryView>

export default ItemEditor
