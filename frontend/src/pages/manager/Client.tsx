import { useClientRecords } from '@rentlark/app-core/client-records'
import { useAcceptedTerms, useClient, useClientDetail } from '@rentlark/app-core/clients'
import { Typography } from '@mui/material'
import type { MembershipDetail } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { ActionBar, Columns, DetailList, NoticeView, Page, QueryView, RelatedList, Section } from '@/components'
import { HistorySection } from '@/components/audit/HistorySection'

const TermsSection = ({ client }: { client: MembershipDetail }): ReactNode => {
  const { title, rows, actions, textQuery } = useAcceptedTerms(client)
  return (
    <Section title={title} actions={actions}>
      <DetailList rows={rows} />
      {textQuery && (
        <QueryView query={textQuery}>
          {(text) => (
            <Typography
              variant="body2"
              sx={{ p: 1.5, borderRadius: 1, bgcolor: 'background.variant', whiteSpace: 'pre-line' }}
            >
              {text}
            </Typography>
          )}
        </QueryView>
      )}
    </Section>
  )
}

const ClientDetail = ({ client }: { client: MembershipDetail }): ReactNode => {
  const { contact, profile, ...heading } = useClientDetail(client)
  const { notice, lists } = useClientRecords(client)

  return (
    <Page {...heading} backRoute={{ name: 'clients' }}>
      <NoticeView notice={notice} />
      <Columns
        layout="wideAside"
        aside={lists.map((list) => (
          <RelatedList key={list.title} list={list} />
        ))}
      >
        <Section title={contact.title}>
          <DetailList rows={contact.rows} />
          <ActionBar actions={contact.actions} />
        </Section>
        <Section title={profile.title} actions={profile.actions}>
          <DetailList rows={profile.rows} />
        </Section>
        <TermsSection client={client} />
      </Columns>
      <HistorySection recordId={client.id} />
    </Page>
  )
}

const Client = (): ReactNode => (
  <QueryView query={useClient()}>{(client) => <ClientDetail client={client} />}</QueryView>
)

export default Client
