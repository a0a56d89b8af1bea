import { useField, type Field } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { ChoiceGroup } from './ChoiceGroup'
import { DateInput, DateTimeInput } from './DateInput'
import { FieldFrame, type ControlProps } from './FieldFrame'
import { SelectInput, SourceInput } from './SelectInput'

interface BoundControlProps<Value> {
  field: Field
  children: (props: ControlProps<Value>) => ReactNode
}

/** Binds a control that takes no typed text to its form field. */
const BoundControl = <Value = string,>({ field, children }: BoundControlProps<Value>): ReactNode => {
  const { label, value, errorMessage, setValue, ref } = useField<Value>(field)
  return (
    <FieldFrame label={label} hint={field.hint} errorMessage={errorMessage} focusRef={ref}>
      {children({
        label,
        value,
        isDisabled: field.isDisabled,
        isInvalid: errorMessage !== undefined,
        isClearable: field.isOptional,
        onChange: setValue,
      })}
    </FieldFrame>
  )
}

export const ChoiceField = ({ field }: { field: Field<'choice'> }): ReactNode => (
  <BoundControl field={field}>{(props) => <ChoiceGroup {...props} options={field.options} />}</BoundControl>
)

export const SelectField = ({ field }: { field: Field<'select'> }): ReactNode => (
  <BoundControl field={field}>{(props) => <SelectInput {...props} options={field.options} />}</BoundControl>
)

export const PickerField = ({ field }: { field: Field<'picker'> }): ReactNode => (
  <BoundControl field={field}>{(props) => <SourceInput {...props} source={field.source} />}</BoundControl>
)

export const DateField = ({ field }: { field: Field<'date'> }): ReactNode => (
  <BoundControl field={field}>
    {(props) => <DateInput {...props} minDate={field.minDate} maxDate={field.maxDate} />}
  </BoundControl>
)

export const DateTimeField = ({ field }: { field: Field<'dateTime'> }): ReactNode => (
  <BoundControl<number | null> field={field}>{(props) => <DateTimeInput {...props} />}</BoundControl>
)
