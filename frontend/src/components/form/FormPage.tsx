import { useNavigation } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { Page, type PageProps } from '../Page'
import { Section } from '../Section'
import { FormFields } from './FormField'
import type { FormFooterProps } from './FormFooter'
import { FormView } from './FormView'

type FormPageProps = Pick<FormFooterProps, 'form' | 'secondaryActions'> &
  Pick<PageProps, 'backRoute' | 'width' | 'actions' | 'menuActions' | 'children'>

/** A page that is one form. `children` replace the default panel of fields, and `backRoute` adds Back and Cancel. */
export const FormPage = ({
  form,
  secondaryActions,
  width = 'narrow',
  children,
  ...pageProps
}: FormPageProps): ReactNode => {
  const { goBack } = useNavigation()
  const { backRoute } = pageProps
  return (
    <Page {...pageProps} title={form.title} subtitle={form.description} width={width}>
      <FormView form={form} secondaryActions={secondaryActions} onCancel={backRoute && (() => goBack(backRoute))}>
        {children ?? (
          <Section>
            <FormFields fields={form.fields} />
          </Section>
        )}
      </FormView>
    </Page>
  )
}
