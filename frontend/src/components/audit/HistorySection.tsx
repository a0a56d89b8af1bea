import { Box, Typography } from '@mui/material'
import { useBusiness, useTranslation } from '@rentlark/app-core'
import { useRecordHistory } from '@rentlark/app-core/audit'
import type { ReactNode } from 'react'
import { ShowMoreButton } from '../list/ShowMoreButton'
import { QueryView } from '../QueryView'
import { Section } from '../Section'
import { AuditTrail } from './AuditTrail'

const History = ({ recordId }: { recordId?: string }): ReactNode => {
  const { t } = useTranslation()
  const query = useRecordHistory(recordId)
  return (
    <>
      <QueryView query={query}>
        {(entries) =>
          entries.length > 0 ? (
            <AuditTrail entries={entries} />
          ) : (
            <Typography variant="body2" color="textSecondary">
              {t('audit.emptyHint')}
            </Typography>
          )
        }
      </QueryView>
      <ShowMoreButton query={query} />
    </>
  )
}

/** Renders nothing for a client. */
export const HistorySection = ({ recordId }: { recordId: string }): ReactNode => {
  const { t } = useTranslation()
  return (
    useBusiness().isManager && (
      <Box sx={{ displayPrint: 'none' }}>
        <Section title={t('audit.history')}>
          <History recordId={recordId} />
        </Section>
      </Box>
    )
  )
}

/** The business's latest changes, in Business settings. */
export const AuditPanel = (): ReactNode => {
  const { t } = useTranslation()
  return (
    <Section
      title={t('businessSettings.audit.title')}
      description={t('businessSettings.audit.summary')}
      actions={[{ label: t('audit.open'), route: { name: 'auditLog' } }]}
    >
      <History />
    </Section>
  )
}
