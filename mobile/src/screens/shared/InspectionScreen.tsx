import { useTranslation } from '@rentlark/app-core'
import { useInspection, useInspectionDetail } from '@rentlark/app-core/inspections'
import type { Inspection } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { Text } from 'react-native-paper'
import { DetailList, ImageGallery, NoticeView, QueryView, Screen, Section } from '../../components'
import { ComparisonSection } from '../../components/inspections/ComparisonSection'

const InspectionView = ({ inspection }: { inspection: Inspection }): ReactNode => {
  const { t } = useTranslation()
  const { title, subtitle, badges, actions, notice, rows, comparison, checklist } = useInspectionDetail(inspection)
  const { notes, imageKeys } = inspection
  return (
    <Screen title={title} subtitle={subtitle} badges={badges} actions={actions}>
      <NoticeView notice={notice} />
      {comparison && <ComparisonSection comparison={comparison} />}
      {checklist.length > 0 && (
        <Section title={t('inspections.checklist')}>
          <DetailList rows={checklist} />
        </Section>
      )}
      {!comparison && notes !== '' && (
        <Section title={t('common.notes')}>
          <Text variant="bodyLarge" selectable>
            {notes}
          </Text>
        </Section>
      )}
      {!comparison && imageKeys.length > 0 && (
        <Section title={t('media.photos')}>
          <ImageGallery imageKeys={imageKeys} label={title} />
        </Section>
      )}
      <Section title={t('incidents.details')}>
        <DetailList rows={rows} />
      </Section>
    </Screen>
  )
}

export const InspectionScreen = (): ReactNode => {
  const { t } = useTranslation()
  return (
    <QueryView query={useInspection()} title={t('inspections.inspection')}>
      {(inspection) => <InspectionView inspection={inspection} />}
    </QueryView>
  )
}
