import { useNoMatchesState, useTranslation } from '@rentlark/app-core'
import { useAuditLog } from '@rentlark/app-core/audit'
import type { ReactNode } from 'react'
import { EmptyState, FilterLayout, Page, QueryView, Section, ShowMoreButton } from '@/components'
import { AuditTrail } from '@/components/audit/AuditTrail'

const AuditLog = (): ReactNode => {
  const { t } = useTranslation()
  const { query, ...filterModel } = useAuditLog()
  const noMatchesState = useNoMatchesState(filterModel.clearFilters)
  return (
    <Page
      title={t('businessSettings.audit.title')}
      subtitle={t('businessSettings.audit.description')}
      backRoute={{ name: 'businessSettings', query: { section: 'audit' } }}
    >
      <FilterLayout model={filterModel}>
        <Section>
          <QueryView query={query}>
            {(entries) =>
              entries.length > 0 ? <AuditTrail entries={entries} /> : <EmptyState icon="auditLog" {...noMatchesState} />
            }
          </QueryView>
        </Section>
        <ShowMoreButton query={query} />
      </FilterLayout>
    </Page>
  )
}

export default AuditLog
