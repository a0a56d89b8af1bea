import { Box } from '@mui/material'
import type { FormModel } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { FormView, Section } from '@/components'

/** A panel that is one form, for a page that has several. */
export const FormSection = ({ form }: { form: FormModel }): ReactNode => (
  <Section title={form.title} description={form.description}>
    <Box sx={{ pt: 1 }}>
      <FormView form={form} />
    </Box>
  </Section>
)
