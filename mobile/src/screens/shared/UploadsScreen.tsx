import { useTranslation } from '@rentlark/app-core'
import { useUnsentUploadCount } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { EmptyState, Screen, UploadList } from '../../components'

export const UploadsScreen = (): ReactNode => {
  const { t } = useTranslation()
  const count = useUnsentUploadCount()
  return (
    <Screen title={t('uploads.title')}>
      {count > 0 ? <UploadList /> : <EmptyState icon="approve" hint={t('uploads.emptyHint')} />}
    </Screen>
  )
}
