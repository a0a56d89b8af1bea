import type { OnboardingProfile } from '@rentlark/domain'
import type { Translate } from '@rentlark/lang'
import { useFormatter, useTranslation, type DetailRow } from '../..'

/** A row that says so when it has no `text`. */
export const createOptionalRow = (t: Translate, label: string, text: string | null): DetailRow =>
  text ? { label, text } : { label, secondaryText: t('clients.notProvided') }

/** The legal name, date of birth and address of `profile`. Empty while it loads. */
export const useProfileRows = (profile: OnboardingProfile | undefined): DetailRow[] => {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  return profile
    ? [
        createOptionalRow(t, t('clients.legalName'), profile.legalName),
        createOptionalRow(t, t('clients.dateOfBirth'), profile.dateOfBirth && formatDate(profile.dateOfBirth)),
        createOptionalRow(t, t('clients.address'), profile.address),
      ]
    : []
}
