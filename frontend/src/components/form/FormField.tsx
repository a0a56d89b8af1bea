import { Box, Skeleton } from '@mui/material'
import type { Field } from '@rentlark/app-core'
import { lazy, Suspense, type ReactNode } from 'react'
import { BooleanField } from './BooleanField'
import { ChoiceField } from './ChoiceField'
import { DateInput, DateTimeInput } from './DateInput'
import { PickerField, SelectField, SuggestField, TagsField } from './option-fields'
import { SignatureField } from './SignatureField'
import { TextFormField } from './TextFormField'
import { useInputProps } from './use-input-props'

const ImageField = lazy(async () => ({ default: (await import('../media/ImageField')).ImageField }))

const DateField = ({ field }: { field: Field<'date'> }): ReactNode => (
  <DateInput {...useInputProps(field)} minDate={field.minDate} maxDate={field.maxDate} />
)

const DateTimeField = ({ field }: { field: Field<'dateTime'> }): ReactNode => (
  <DateTimeInput {...useInputProps<number | null>(field)} />
)

/** The input of `field`, with its label, hint and error. */
export const FormField = ({ field }: { field: Field }): ReactNode => {
  switch (field.type) {
    case 'date':
      return <DateField field={field} />
    case 'dateTime':
      return <DateTimeField field={field} />
    case 'select':
      return <SelectField field={field} />
    case 'choice':
      return <ChoiceField field={field} />
    case 'picker':
      return <PickerField field={field} />
    case 'suggest':
      return <SuggestField field={field} />
    case 'tags':
      return <TagsField field={field} />
    case 'images':
      return (
        <Suspense fallback={<Skeleton variant="rounded" height={112} />}>
          <ImageField field={field} />
        </Suspense>
      )
    case 'signature':
      return <SignatureField field={field} />
    case 'checkbox':
    case 'switch':
      return <BooleanField field={field} />
    default:
      return <TextFormField field={field} />
  }
}

interface FormFieldsProps {
  fields: Field[]
  /** The column count on a wide page. */
  columnCount?: number
}

export const FormFields = ({ fields, columnCount = 1 }: FormFieldsProps): ReactNode => (
  <Box
    sx={{
      display: 'grid',
      columnGap: 2,
      rowGap: 2.5,
      py: 0.5,
      gridTemplateColumns: { xs: 'minmax(0, 1fr)', sm: `repeat(${columnCount}, minmax(0, 1fr))` },
    }}
  >
    {fields.map((field) => (
      <FormField key={field.name} field={field} />
    ))}
  </Box>
)
