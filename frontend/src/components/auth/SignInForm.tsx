import type { FormModel } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { Form } from '../form/Form'
import { FormFooter } from '../form/FormFooter'
import { TextFormField } from '../form/TextFormField'

/** A form of typed fields only, so that the sign-in page does not download the other inputs. */
export const SignInForm = ({ form }: { form: FormModel }): ReactNode => (
  <Form form={form}>
    {form.fields.map((field) => (
      <TextFormField key={field.name} field={field} autoFocus />
    ))}
    <FormFooter form={form} fullWidth />
  </Form>
)
