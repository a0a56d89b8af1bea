import type { Field, InputSpec } from '@rentlark/app-core'
import { createElement, type ComponentType, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GUTTER } from '../../config/theme'
import { ImageField } from '../media/ImageField'
import { ChoiceField, DateField, DateTimeField, PickerField, SelectField } from './PickerFields'
import { SignatureField } from './SignatureField'
import { TagsField } from './TagsField'
import { SuggestField, TextField } from './TextField'
import { ToggleField } from './ToggleField'

const FIELD_COMPONENTS: { [Type in InputSpec['type']]: ComponentType<{ field: Field<Type> }> } = {
  amount: TextField,
  checkbox: ToggleField,
  choice: ChoiceField,
  code: TextField,
  date: DateField,
  dateTime: DateTimeField,
  decimal: TextField,
  email: TextField,
  images: ImageField,
  integer: TextField,
  multiline: TextField,
  phone: TextField,
  picker: PickerField,
  select: SelectField,
  signature: SignatureField,
  suggest: SuggestField,
  switch: ToggleField,
  tags: TagsField,
  text: TextField,
}

export const FormField = ({ field }: { field: Field }): ReactNode =>
  createElement(FIELD_COMPONENTS[field.type] as ComponentType<{ field: Field }>, { field })

export const FormFields = ({ fields }: { fields: Field[] }): ReactNode => (
  <View style={styles.fields}>
    {fields.map((field) => (
      <FormField key={field.name} field={field} />
    ))}
  </View>
)

const styles = StyleSheet.create({ fields: { gap: GUTTER } })
