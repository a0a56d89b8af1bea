import { Typography } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import { useInspection, useInspectionDetail } from '@rentlark/app-core/inspections'
import type { Inspection as InspectionRecord } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { Columns, DetailList, ImageGallery, NoticeView, Page, QueryView, Section } from '@/components'
import { ComparisonSection } from '@/components/inspections/ComparisonSection'

const InspectionView = ({ inspection }: { inspection: InspectionRecord }): ReactNode => {
  const { t } = useTranslation()
  const { title, badges, actions, notice, rows, comparison, checklist } = useInspectionDetail(inspection)
  const { notes, imageKeys } = inspection
  return (
    <Page title={title} badges={badges} actions={actions} backRoute={{ name: 'inspections' }}>
      <NoticeView notice={notice} />
      <Columns
        aside={
          <Section title={t('incidents.details')}>
            <DetailList rows={rows} />
          </Section>
        }
      >
        {comparison && <ComparisonSection comparison={comparison} />}
        {checklist.length > 0 && (
          <Section title={t('inspections.checklist')}>
            <DetailList rows={checklist} />
          </Section>
        )}
        {!comparison && notes && (
          <Section title={t('common.notes')}>
            <Typography sx={{ whiteSpace: 'pre-wrap' }}>{notes}</Typography>
          </Section>
        )}
        {!comparison && imageKeys.length > 0 && (
          <Section title={t('media.photos')}>
            <ImageGallery imageKeys={imageKeys} label={title} />
          </Section>
        )}
      </Columns>
    </Page>
  )
}

const Inspection = (): ReactNode => (
  <QueryView query={useInspection()}>{(inspection) => <InspectionView inspection={inspection} />}</QueryView>
)

export default Inspection
