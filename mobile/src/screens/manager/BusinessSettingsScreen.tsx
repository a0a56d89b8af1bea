import { useNavigation, useTranslation } from '@rentlark/app-core'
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
import { Fragment, type ComponentType, type ReactNode } from 'react'
import { Divider } from 'react-native-paper'
import { FormFields, FormScreen, MenuRow, RelatedList, Screen, Section } from '../../components'

const DetailsScreen = (): ReactNode => <FormScreen form={useBusinessDetailsForm()} />
const AddonScreen = (): ReactNode => <FormScreen form={useAddonForm()} />
const TermsScreen = (): ReactNode => <FormScreen form={useTermsForm()} />
const InvoicingScreen = (): ReactNode => <FormScreen form={useInvoicingForm()} />

const TaxScreen = (): ReactNode => {
  const title = useTranslation().t('businessSettings.tax.title')
  const form = useTaxForm()
  const rates = <RelatedList list={useTaxRateList()} />
  return form ? (
    <FormScreen form={{ ...form, title }}>
      {rates}
      <FormFields fields={form.fields} />
    </FormScreen>
  ) : (
    <Screen title={title}>{rates}</Screen>
  )
}

const SeasonsScreen = (): ReactNode => {
  const { t } = useTranslation()
  const { actions, title, ...seasons } = useSeasonList()
  return (
    <Screen title={title} subtitle={t('businessSettings.seasons.description')} actions={actions}>
      <RelatedList list={{ ...seasons, title: '' }} />
    </Screen>
  )
}

const TeamScreen = (): ReactNode => {
  const { t } = useTranslation()
  const { actions, ...team } = useTeam()
  return (
    <Screen
      title={t('businessSettings.team.title')}
      subtitle={t('businessSettings.team.description')}
      actions={actions}
    >
      <RelatedList list={team} />
      <RelatedList list={useOpenInvites({ role: 'manager' })} />
    </Screen>
  )
}

/** Null marks a section that only the web app has. */
const SECTION_SCREENS: Record<SettingsSectionName, ComponentType | null> = {
  details: DetailsScreen,
  addon: AddonScreen,
  terms: TermsScreen,
  invoicing: InvoicingScreen,
  tax: TaxScreen,
  seasons: SeasonsScreen,
  team: TeamScreen,
  calendar: null,
  api: null,
  audit: null,
}

export const BusinessSettingsScreen = (): ReactNode => {
  const { title, sections, activeSection } = useSettingsSections()
  const { navigate } = useNavigation()
  const SectionScreen = activeSection && SECTION_SCREENS[activeSection.name]
  if (SectionScreen) {
    return <SectionScreen />
  }
  return (
    <Screen title={title}>
      <Section isFlush>
        {sections
          .filter(({ name }) => SECTION_SCREENS[name])
          .map(({ name, route, ...entry }, index) => (
            <Fragment key={name}>
              {index > 0 && <Divider />}
              <MenuRow {...entry} onPress={() => navigate(route)} />
            </Fragment>
          ))}
      </Section>
    </Screen>
  )
}
