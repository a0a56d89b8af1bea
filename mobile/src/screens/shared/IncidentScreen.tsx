import { useTranslation } from '@rentlark/app-core'
import { useIncidentCharges } from '@rentlark/app-core/charges'
import { useIncident, useIncidentDetail } from '@rentlark/app-core/incidents'
import type { Incident } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { Text } from 'react-native-paper'
import { Caption, DetailList, ImageGallery, QueryView, RelatedList, Screen, Section, Stepper } from '../../components'

const IncidentView = ({ incident }: { incident: Incident }): ReactNode => {
  const { t } = useTranslation()
  const { title, actions, menuActions, steps, stepIndex, rows, detailActions, reply } = useIncidentDetail(incident)
  return (
    <Screen title={title} actions={actions} menuActions={menuActions}>
      <Stepper steps={steps} activeIndex={stepIndex} />
      {reply && (
        <Section title={reply.title}>
          {reply.isPlaceholder ? (
            <Caption>{reply.text}</Caption>
          ) : (
            <Text variant="bodyLarge" selectable>
              {reply.text}
            </Text>
          )}
        </Section>
      )}
      <Section title={t('incidents.descriptionTitle')}>
        <Text variant="bodyLarge" selectable>
          {incident.description}
        </Text>
        <ImageGallery imageKeys={incident.imageKeys} label={title} />
      </Section>
      <Section title={t('incidents.details')} actions={detailActions}>
        <DetailList rows={rows} />
      </Section>
      <RelatedList list={useIncidentCharges(incident)} />
    </Screen>
  )
}

export const IncidentScreen = (): ReactNode => {
  const { t } = useTranslation()
  return (
    <QueryView query={useIncident()} title={t('incidents.incident')}>
      {(incident) => <IncidentView incident={incident} />}
    </QueryView>
  )
}
