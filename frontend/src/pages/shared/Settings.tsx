import { useRecentNotifications } from '@rentlark/app-core/notifications'
import { useSettings } from '@rentlark/app-core/settings'
import { Box, Divider } from '@mui/material'
import type { ReactNode } from 'react'
import {
  ActionBar,
  ActionButton,
  Columns,
  FormFields,
  NoticeView,
  Page,
  RecordList,
  RelatedList,
  Section,
} from '@/components'
import { FormSection } from '@/components/settings/FormSection'

const Settings = (): ReactNode => {
  const { title, profileForm, preferencesForm, businesses, signOutAction, deletion } = useSettings()
  const notifications = useRecentNotifications()

  const aside = (
    <>
      {notifications && <RelatedList list={notifications} />}
      <Section title={businesses.title} isFlush>
        <Divider />
        <RecordList records={businesses.records} />
        <Box sx={{ p: 2 }}>
          <ActionBar actions={businesses.actions} />
        </Box>
      </Section>
      <Section title={deletion.title} description={deletion.description}>
        <ActionButton action={deletion.action} />
      </Section>
    </>
  )

  return (
    <Page title={title} actions={[signOutAction]}>
      <Columns layout="even" aside={aside}>
        <FormSection form={profileForm} />
        <Section title={preferencesForm.title} description={preferencesForm.description}>
          <FormFields fields={preferencesForm.fields} />
          {preferencesForm.errorMessage && (
            <NoticeView notice={{ tone: 'danger', title: preferencesForm.errorMessage }} />
          )}
        </Section>
      </Columns>
    </Page>
  )
}

export default Settings
