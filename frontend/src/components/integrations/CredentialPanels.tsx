import { Divider, Stack } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import { useApiAddresses, useApiKeys, useCalendarFeeds, type CredentialsModel } from '@rentlark/app-core/integrations'
import type { ReactNode } from 'react'
import { ActionBar, EmptyState, NoticeView, QueryView, RecordList, Section } from '..'
import { CopyField } from './CopyField'

const CredentialSection = ({ model }: { model: CredentialsModel }): ReactNode => {
  const { title, description, icon, emptyHint = '', actions = [], query, secret } = model
  return (
    <Section title={title} description={description} actions={query.data?.length && !secret ? actions : []} isFlush>
      <Divider />
      {secret && (
        <Stack sx={{ gap: 2, p: 2, borderBottom: 1, borderColor: 'divider' }}>
          <NoticeView notice={secret.notice} />
          {secret.value && <CopyField label={secret.label} value={secret.value} />}
          <ActionBar actions={secret.actions} />
        </Stack>
      )}
      <QueryView query={query}>
        {(records) =>
          records.length > 0 ? (
            <RecordList records={records} />
          ) : (
            <EmptyState icon={icon} hint={emptyHint} action={actions[0]} />
          )
        }
      </QueryView>
    </Section>
  )
}

export const CalendarPanel = (): ReactNode => <CredentialSection model={useCalendarFeeds()} />

export const ApiPanel = (): ReactNode => {
  const { t } = useTranslation()
  return (
    <>
      <CredentialSection model={useApiKeys()} />
      <Section title={t('integrations.reference.title')} description={t('integrations.reference.description')}>
        {useApiAddresses().map((address) => (
          <CopyField key={address.label} {...address} />
        ))}
      </Section>
    </>
  )
}
