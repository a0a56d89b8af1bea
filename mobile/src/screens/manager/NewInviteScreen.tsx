import { useInvitedClient, useInviteForm } from '@rentlark/app-core/invites'
import type { Membership } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { Text } from 'react-native-paper'
import { ActionBar, Caption, FormScreen, NoticeView, QueryView, Screen, Section } from '../../components'
import { createStylesHook } from '../../config/theme'

const useStyles = createStylesHook((palette) => ({
  code: {
    color: palette.accent,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontWeight: '600',
    letterSpacing: 5,
  },
}))

const InviteForm = ({ client }: { client: Membership | null }): ReactNode => {
  const styles = useStyles()
  const { form, sentInvite } = useInviteForm(client)
  if (!sentInvite) {
    return <FormScreen form={form} />
  }
  const { notice, code, link, validity, actions, secondaryActions } = sentInvite
  return (
    <Screen title={form.title} actions={actions}>
      <NoticeView notice={notice} />
      <Section title={code.label} actions={[code.copyAction]}>
        <Text variant="headlineLarge" style={styles.code} selectable>
          {code.text}
        </Text>
        <Caption>{validity}</Caption>
      </Section>
      <Section title={link.label} actions={[link.copyAction]}>
        <Text variant="bodyLarge" selectable>
          {link.text}
        </Text>
      </Section>
      <ActionBar actions={secondaryActions} />
    </Screen>
  )
}

export const NewInviteScreen = (): ReactNode => (
  <QueryView query={useInvitedClient()}>{(client) => <InviteForm client={client} />}</QueryView>
)
