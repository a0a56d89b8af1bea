import { useAppForm, useRuntime, useTranslation } from '@rentlark/app-core'
import { useLanguageChoice, useSignIn } from '@rentlark/app-core/auth'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'
import { ActionButton, Button, Caption, NoticeView, OptionRow, Sheet } from '../../components'
import { formatServerUrl, useServer } from '../../context/server-context'
import { createProviderBrowser } from '../../device/provider-browser'
import { useIncomingLink } from '../../navigation/IncomingLinkProvider'
import { SignInForm, SignInLayout } from './SignInLayout'
import { useServerFormDefinition } from './use-server-form'

const LanguageButton = (): ReactNode => {
  const { label, value, options, setValue } = useLanguageChoice()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Button
        label={options.find((option) => option.value === value)?.label ?? label}
        icon="translate"
        variant="text"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} layout="menu" onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <OptionRow
              key={option.value}
              option={option}
              isSelected={option.value === value}
              onSelect={() => {
                setIsOpen(false)
                setValue(option.value)
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  )
}

const ServerButton = (): ReactNode => {
  const { t } = useTranslation()
  const { dialogs } = useRuntime()
  const definition = useServerFormDefinition()
  const server = formatServerUrl(useServer().url)
  return (
    <Button
      label={server}
      accessibilityLabel={t('phone.server.change', { server })}
      icon="server-outline"
      variant="text"
      onPress={() => dialogs.openForm(definition)}
    />
  )
}

const ServerStep = (): ReactNode => {
  const form = useAppForm(useServerFormDefinition())
  return (
    <SignInLayout title={form.title} description={form.description} footer={<LanguageButton />}>
      <SignInForm form={form} />
    </SignInLayout>
  )
}

const CredentialStep = (): ReactNode => {
  const { t } = useTranslation()
  const [browser] = useState(createProviderBrowser)
  const { form, providerAction, secondaryActions, notice } = useSignIn(browser)
  const hasInvite = useIncomingLink().link?.route.name === 'invite'
  return (
    <SignInLayout
      title={form.title}
      description={form.description}
      secondaryActions={secondaryActions}
      footer={
        <>
          <ServerButton />
          <LanguageButton />
        </>
      }
    >
      <NoticeView notice={notice ?? (hasInvite ? { tone: 'info', title: t('phone.signInForInvite') } : null)} />
      {providerAction && (
        <>
          <ActionButton action={providerAction} />
          <View style={styles.separator}>
            <Divider style={styles.line} />
            <Caption>{t('auth.or')}</Caption>
            <Divider style={styles.line} />
          </View>
        </>
      )}
      <SignInForm form={form} />
    </SignInLayout>
  )
}

export const SignInScreen = (): ReactNode => (useServer().url ? <CredentialStep /> : <ServerStep />)

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  line: { flex: 1 },
})
