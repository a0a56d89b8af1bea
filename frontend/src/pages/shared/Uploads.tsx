import { useTranslation } from '@rentlark/app-core'
import { useUnsentUploadCount } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { EmptyState, Page, Section, UploadList } from '@/components'

const Uploads = (): ReactNode => {
  const { t } = useTranslation()
  const count = useUnsentUploadCount()
  return (
    <Page title={t('uploads.title')} width="narrow" backRoute={{ name: 'home' }}>
      {count > 0 ? (
        <UploadList />
      ) : (
        <Section isFlush>
          <EmptyState icon="approve" hint={t('uploads.emptyHint')} />
        </Section>
      )}
    </Page>
  )
}

export default Uploads
