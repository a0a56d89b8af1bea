import { useTranslation } from '@rentlark/app-core'
import { useClientRecords } from '@rentlark/app-core/client-records'
import { useAcceptedTerms, useClient, useClientDetail } from '@rentlark/app-core/clients'
import type { MembershipDetail } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import {
  ActionBar,
  Caption,
  DetailList,
  NoticeView,
  QueryView,
  RelatedList,
  Screen,
  Section,
  StatusChips,
} from '../../components'
import { HistorySection } from '../../components/audit/HistorySection'

const styles = StyleSheet.create({ heading: { gap: 6 } })

const TermsSection = ({ client }: { client: MembershipDetail }): ReactNode => {
  const { title, rows, actions, textQuery } = useAcceptedTerms(client)
  return (
    <Section title={title} actions={actions}>
      <DetailList rows={rows} />
      {textQuery && (
        <QueryView query={textQuery}>
          {(text) => (
            <Text variant="bodyMedium" selectable>
              {text}
            </Text>
          )}
        </QueryView>
      )}
    </Section>
  )
}

const ClientDetail = ({ client }: { client: MembershipDetail }): ReactNode => {
  const { t } = useTranslation()
  const { title, subtitle, badges, actions, menuActions, contact, profile } = useClientDetail(client)
  const { notice, lists } = useClientRecords(client)

  return (
    <Screen title={t('common.client')} actions={actions} menuActions={menuActions}>
      <View style={styles.heading}>
        <Text role="heading" variant="headlineSmall">
          {title}
        </Text>
        <Caption>{subtitle}</Caption>
        <StatusChips badges={badges} />
      </View>
      <NoticeView notice={notice} />
      <Section title={contact.title}>
        <DetailList rows={contact.rows} />
        <ActionBar actions={contact.actions} />
      </Section>
      <Section title={profile.title} actions={profile.actions}>
        <DetailList rows={profile.rows} />
      </Section>
      {lists.map((list) => (
        <RelatedList key={list.title} list={list} />
      ))}
      <TermsSection client={client} />
      <HistorySection recordId={client.id} />
    </Screen>
  )
}

export const ClientScreen = (): ReactNode => (
  <QueryView query={useClient()} title={useTranslation().t('common.client')}>
    {(client) => <ClientDetail client={client} />}
  </QueryView>
)
