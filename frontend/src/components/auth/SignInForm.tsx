import { useField, type Field, type FormModel } from '@rentlark/app-core'
import { useId, type ReactNode } from 'react'
import { getInputAttributes } from '../form/input-attributes'
import styles from './controls.module.css'
import { SignInNotice } from './SignInNotice'

const SignInField = ({ field }: { field: Field }): ReactNode => {
  const { label, value, errorMessage, setValue, ref } = useField(field)
  const inputId = useId()
  const errorId = useId()
  return (
    <div className={styles.field}>
      <label htmlFor={inputId}>{label}</label>
      <input
        {...getInputAttributes(field)}
        id={inputId}
        ref={ref}
        name={field.name}
        autoFocus
        value={value}
        onChange={(event) => setValue(event.target.value)}
        aria-invalid={errorMessage !== undefined}
        aria-describedby={errorMessage && errorId}
      />
      {errorMessage && (
        <p id={errorId} role="alert">
          {errorMessage}
        </p>
      )}
    </div>
  )
}

export const SignInForm = ({ form }: { form: FormModel }): ReactNode => (
  <form
    noValidate
    className={styles.form}
    onSubmit={(event) => {
      event.preventDefault()
      void form.submit()
    }}
  >
    {form.fields.map((field) => (
      <SignInField key={field.name} field={field} />
    ))}
    {form.errorMessage && <SignInNotice notice={{ tone: 'danger', title: form.errorMessage }} />}
    <button className={styles.contained} aria-busy={form.isSubmitting}>
      {form.isSubmitting && <span className={styles.spinner} />}
      {form.submitLabel}
    </button>
  </form>
)
