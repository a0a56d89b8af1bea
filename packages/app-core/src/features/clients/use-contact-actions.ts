import { buildEmailUri, buildPhoneUri } from '@rentlark/domain'
import { compact, useTranslation, type Action } from '../..'

/** Returns Call and Email, each only if there is a number or an address. */
export const useContactActions = ({ phone, email }: { phone?: string | null; email?: string | null }): Action[] => {
  const { t } = useTranslation()
  return compact<Action>([
    phone && { label: t('common.call'), icon: 'call', url: buildPhoneUri(phone) },
    email && { label: t('common.email'), icon: 'email', url: buildEmailUri(email) },
  ])
}
