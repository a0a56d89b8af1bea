import { Typography } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import { useIncidentCharges } from '@rentlark/app-core/charges'
import { useIncident, useIncidentDetail } from '@rentlark/app-core/incidents'
import type { Incident as IncidentRecord } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { Columns, DetailList, ImageGallery, Page, QueryView, RelatedList, Section, Stepper } from '@/components'

const IncidentView = ({ incident }: { incident: IncidentRecord }): ReactNode => {
  const { t } = useTranslation()
  const { title, badges, actions, menuActions, steps, stepIndex, rows, detailActions, reply } =
    useIncidentDetail(incident)
  return (
    <Page title={title} badges={badges} actions={actions} menuActions={menuActions} backRoute={{ name: 'incidents' }}>
      <Columns
        aside={
          <Section title={t('incidents.details')} actions={detailActions}>
            <DetailList rows={rows} />
          </Section>
        }
      >
        <Section>
          <Stepper steps={steps} activeIndex={stepIndex} />
        </Section>
        {reply && (
          <Section title={reply.title}>
            <Typography color={reply.isPlaceholder ? 'textSecondary' : undefined} sx={{ whiteSpace: 'pre-wrap' }}>
              {reply.text}
            </Typography>
          </Section>
        )}
        <Section title={t('incidents.descriptionTitle')}>
          <Typography sx={{ whiteSpace: 'pre-wrap' }}>{incident.description}</Typography>
          <ImageGallery imageKeys={incident.imageKeys} label={title} />
        </Section>
        <RelatedList list={useIncidentCharges(incident)} />
      </Columns>
    </Page>
  )
}

const Incident = (): ReactNode => (
  <QueryView query={useIncident()}>{(incident) => <IncidentView incident={incident} />}</QueryView>
)

export default Incident
