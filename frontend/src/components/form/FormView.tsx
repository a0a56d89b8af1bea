import type { ReactNode } from 'react'
import { Form } from './Form'
import { FormFields } from './FormField'
import { FormFooter, type FormFooterProps } from './FormFooter'

/** A whole form without a heading, for a section or a page. `children` replace the default column of fields. */
export const FormView = ({ children, ...footerProps }: FormFooterProps & { children?: ReactNode }): ReactNode => (
  <Form form={footerProps.form}>
    {children ?? <FormFields fields={footerProps.form.fields} />}
    <FormFooter {...footerProps} />
  </Form>
)
