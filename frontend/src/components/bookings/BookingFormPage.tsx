import { Box, Stack, Typography } from '@mui/material'
import type { BookingFormModel, PriceModel } from '@rentlark/app-core/bookings'
import type { Route } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { AmountList, Form, FormField, FormFields, FormFooter, Page, Section } from '@/components'
import { HEADER_HEIGHT } from '@/config/theme'
import { InlineActions } from './InlineActions'
import { ItemRows } from './ItemRows'
import { NoticeList } from './NoticeList'
import { PriceOptions } from './PriceOptions'
import { ServiceChoices } from './ServiceChoices'

const PriceSection = ({ price: { title, rows, actions, hint, isStale } }: { price: PriceModel }): ReactNode => (
  <Section title={title} actions={actions}>
    <Box aria-live="polite" aria-busy={isStale} sx={{ color: isStale ? 'text.secondary' : undefined }}>
      {hint ? (
        <Typography variant="body2" color="textSecondary">
          {hint}
        </Typography>
      ) : (
        <AmountList rows={rows} />
      )}
    </Box>
  </Section>
)

/** The fields beside the live price and the submit buttons, which stay in view. */
export const BookingFormPage = ({ form, backRoute }: { form: BookingFormModel; backRoute: Route }): ReactNode => (
  <Page title={form.title} subtitle={form.description} backRoute={backRoute}>
    <Form form={form}>
      <Box
        sx={{
          display: 'grid',
          gap: 2,
          alignItems: 'start',
          gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: 'minmax(0, 1fr) 380px' },
        }}
      >
        <Stack sx={{ gap: 2 }}>
          {form.dateFields.length > 0 && (
            <Section>
              {form.clientField && <FormField field={form.clientField} />}
              <InlineActions actions={[form.clientAction]} />
              <FormFields fields={[...form.dateFields, ...form.timeFields]} columnCount={2} />
              <InlineActions actions={[form.timeAction]} />
              {form.items && <ItemRows items={form.items} />}
            </Section>
          )}
          <NoticeList notices={form.notices} />
          {form.services && <ServiceChoices services={form.services} />}
          {form.priceOptions && <PriceOptions options={form.priceOptions} />}
          {form.price?.schedule && (
            <Section title={form.price.schedule.title}>
              <AmountList rows={form.price.schedule.rows} />
            </Section>
          )}
          {form.fields.length > 0 && (
            <Section>
              <FormFields fields={form.fields} />
            </Section>
          )}
        </Stack>
        <Stack sx={{ gap: 2, position: { md: 'sticky' }, top: HEADER_HEIGHT + 16 }}>
          {form.price && <PriceSection price={form.price} />}
          <FormFooter form={form} secondaryActions={form.secondaryActions} fullWidth />
        </Stack>
      </Box>
    </Form>
  </Page>
)
