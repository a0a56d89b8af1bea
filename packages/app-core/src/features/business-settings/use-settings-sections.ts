import { useNavigation, useTranslation, type IconName, type MenuEntry } from '../..'

/** The sections in display order. Each app maps these names to their content. */
const SECTION_ICONS = {
  details: 'business',
  addon: 'compliance',
  terms: 'documents',
  invoicing: 'invoices',
  tax: 'tax',
  seasons: 'seasons',
  team: 'clients',
  calendar: 'availability',
  api: 'apiKey',
  audit: 'auditLog',
} satisfies Record<string, IconName>

export type SettingsSectionName = keyof typeof SECTION_ICONS

export interface SettingsSection extends MenuEntry {
  name: SettingsSectionName
}

export interface SettingsSectionsModel {
  title: string
  sections: SettingsSection[]
  /** The section that the route names, if any. */
  activeSection: SettingsSection | undefined
}

export const useSettingsSections = (): SettingsSectionsModel => {
  const { t } = useTranslation()
  const { query } = useNavigation()
  const sections = (Object.keys(SECTION_ICONS) as SettingsSectionName[]).map((name): SettingsSection => ({
    name,
    label: t(`businessSettings.${name}.title`),
    description: t(`businessSettings.${name}.summary`),
    icon: SECTION_ICONS[name],
    route: { name: 'businessSettings', query: { section: name } },
  }))
  return {
    title: t('navigation.businessSettings'),
    sections,
    activeSection: sections.find(({ name }) => name === query.section),
  }
}
