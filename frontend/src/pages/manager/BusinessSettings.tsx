import { Box, Stack, Tab, Tabs } from '@mui/material'
import { useNavigation } from '@rentlark/app-core'
import {
  useAddonForm,
  useBusinessDetailsForm,
  useInvoicingForm,
  useSeasonList,
  useSettingsSections,
  useTaxForm,
  useTaxRateList,
  useTeam,
  useTermsForm,
  type SettingsSectionName,
} from '@rentlark/app-core/business-settings'
import { useOpenInvites } from '@rentlark/app-core/invites'
import type { ComponentType, ReactNode } from 'react'
import { Icon, Page, RelatedList } from '@/components'
import { AuditPanel } from '@/components/audit/HistorySection'
import { ApiPanel, CalendarPanel } from '@/components/integrations/CredentialPanels'
import { FormSection } from '@/components/settings/FormSection'
import { useIsNarrow } from '@/hooks/use-is-narrow'

const DetailsPanel = (): ReactNode => <FormSection form={useBusinessDetailsForm()} />
const AddonPanel = (): ReactNode => <FormSection form={useAddonForm()} />
const TermsPanel = (): ReactNode => <FormSection form={useTermsForm()} />
const InvoicingPanel = (): ReactNode => <FormSection form={useInvoicingForm()} />
const TaxPanel = (): ReactNode => {
  const form = useTaxForm()
  return (
    <>
      <RelatedList list={useTaxRateList()} />
      {form && <FormSection form={form} />}
    </>
  )
}
const SeasonsPanel = (): ReactNode => <RelatedList list={useSeasonList()} />
const TeamPanel = (): ReactNode => (
  <>
    <RelatedList list={useTeam()} />
    <RelatedList list={useOpenInvites({ role: 'manager' })} />
  </>
)

const PANELS: Record<SettingsSectionName, ComponentType> = {
  details: DetailsPanel,
  addon: AddonPanel,
  terms: TermsPanel,
  invoicing: InvoicingPanel,
  tax: TaxPanel,
  seasons: SeasonsPanel,
  team: TeamPanel,
  calendar: CalendarPanel,
  api: ApiPanel,
  audit: AuditPanel,
}

const BusinessSettings = (): ReactNode => {
  const { title, sections, activeSection } = useSettingsSections()
  const { updateQuery } = useNavigation()
  const isNarrow = useIsNarrow('md')
  const activeName = activeSection?.name ?? 'details'

  return (
    <Page title={title}>
      <Box
        sx={{
          display: 'grid',
          gap: { xs: 2, md: 3 },
          alignItems: 'start',
          gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: '240px minmax(0, 720px)' },
        }}
      >
        <Tabs
          aria-label={title}
          value={activeName}
          onChange={(_event, section: string) => updateQuery({ section })}
          orientation={isNarrow ? 'horizontal' : 'vertical'}
          variant="scrollable"
          scrollButtons={isNarrow && 'auto'}
          allowScrollButtonsMobile
          textColor="secondary"
          indicatorColor="secondary"
          sx={{ [isNarrow ? 'borderBottom' : 'borderRight']: 1, borderColor: 'divider' }}
        >
          {sections.map(({ name, label, icon }) => (
            <Tab
              key={name}
              value={name}
              label={label}
              icon={isNarrow ? undefined : <Icon name={icon} fontSize="small" />}
              iconPosition="start"
              sx={{ minHeight: 48, minWidth: 0, justifyContent: 'flex-start', textAlign: 'start' }}
            />
          ))}
        </Tabs>
        {/* Hidden panels stay mounted, so that a change of tab loses no input. */}
        {sections.map(({ name, label }) => {
          const Panel = PANELS[name]
          return (
            <Stack
              key={name}
              role="tabpanel"
              aria-label={label}
              sx={{ gap: 2, display: name === activeName ? 'flex' : 'none' }}
            >
              <Panel />
            </Stack>
          )
        })}
      </Box>
    </Page>
  )
}

export default BusinessSettings
