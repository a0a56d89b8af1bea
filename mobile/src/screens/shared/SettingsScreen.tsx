import { useRecentNotifications } from '@rentlark/app-core/notifications'
import { useSettings } from '@rentlark/app-core/settings'
import type { ReactNode } from 'react'
import {
  ActionBar,
  ActionButton,
  FormFields,
  FormFooter,
  NoticeView,
  RecordList,
  RelatedList,
  Screen,
  Section,
  useDiscardGuard,
} from '../../components'

export const SettingsScreen = (): ReactNode => {
  const { title, profileForm, preferencesForm, businesses, signOutAction, deletion } = useSettings()
  const notifications = useRecentNotifications()
  useDiscardGuard(profileForm)

  return (
    <Screen title={title} layout="form">
      <Section title={profileForm.title} description={profileForm.description}>
        <FormFields fields={profileForm.fields} />
        <FormFooter form={profileForm} />
      </Section>
      <Section title={preferencesForm.title} description={preferencesForm.description}>
        <FormFields fields={preferencesForm.fields} />
        {preferencesForm.errorMessage !== null && (
          <NoticeView notice={{ tone: 'danger', title: preferencesForm.errorMessage }} />
        )}
      </Section>
      {notifications && <RelatedList list={notifications} />}
      {businesses.records.length > 0 && (
        <Section title={businesses.title} isFlush>
          <RecordList records={businesses.records} />
        </Section>
      )}
      <ActionBar actions={businesses.actions} />
      <Section title={deletion.title} description={deletion.description}>
        <ActionButton action={signOutAction} />
        <ActionButton action={deletion.action} />
      </Section>
    </Screen>
  )
}
