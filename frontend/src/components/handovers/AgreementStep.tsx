import { Divider, Typography } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import { useAgreementForm, type HandoverFlow } from '@rentlark/app-core/handovers'
import type { ReactNode } from 'react'
import { AmountList, DetailList, FormFields, FormView, Section } from '@/components'

export const AgreementStep = ({ flow }: { flow: HandoverFlow }): ReactNode => {
  const { t } = useTranslation()
  const form = useAgreementForm(flow)
  const { text, terms } = form
  return (
    <FormView form={form} secondaryActions={form.secondaryActions}>
      <Section title={t('handovers.agreement.title')}>
        <DetailList rows={text.rentalRows} />
        <Divider />
        <AmountList rows={[...text.priceRows, ...text.totalRows]} />
      </Section>
      {text.conditions.map(({ title, rows }, index) => (
        <Section key={index} title={title}>
          <DetailList rows={rows} />
        </Section>
      ))}
      <Section title={terms.title}>
        <Typography variant="body2" sx={{ whiteSpace: 'pre-wrap' }}>
          {terms.text}
        </Typography>
      </Section>
      <Section title={t('handovers.steps.signature')} description={t('handovers.agreement.declaration')}>
        <FormFields fields={form.fields} />
      </Section>
    </FormView>
  )
}
