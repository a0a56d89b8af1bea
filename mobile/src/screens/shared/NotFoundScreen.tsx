import { useTranslation } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { EmptyState, Screen } from '../../components'

/** Shown for a route that the user's role may not open. */
export const NotFoundScreen = (): ReactNode => {
  const { t } = useTranslation()
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="lock-outline" hint={t('errors.codes.not_found')} />
    </Screen>
  )
}
