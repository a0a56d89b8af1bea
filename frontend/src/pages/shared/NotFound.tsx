import { useStartRoute, useTranslation } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { EmptyState, Page, Section } from '@/components'

const NotFound = (): ReactNode => {
  const { t } = useTranslation()
  const route = useStartRoute()
  return (
    <Page title={t('web.notFound.title')} width="narrow">
      <Section isFlush>
        <EmptyState
          icon="browse"
          hint={t('web.notFound.hint')}
          action={{ label: t('web.notFound.action'), variant: 'primary', route }}
        />
      </Section>
    </Page>
  )
}

export default NotFound
