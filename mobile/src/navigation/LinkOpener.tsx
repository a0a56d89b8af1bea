import { useRoute } from '@react-navigation/native'
import { useNavigation, useOpenDialogs, useRuntime, useSession, useTranslation } from '@rentlark/app-core'
import { useEffect, useEffectEvent } from 'react'
import { formatServerUrl, useServer } from '../context/server-context'
import { useIncomingLink } from './IncomingLinkProvider'
import type { Link } from './links'
import { isSignedOutRoute } from './screens'

/** Opens the incoming link from the focused screen. A link to a screen that needs a session waits for the sign-in. */
export const LinkOpener = (): null => {
  const { t } = useTranslation()
  const { dialogs } = useRuntime()
  const { navigate, replace } = useNavigation()
  const { link, clearLink } = useIncomingLink()
  const server = useServer()
  const isSignedOut = useSession().account === null
  const isHome = useRoute().name === 'home'
  // A dialog moves to the focused screen, where its form would start empty.
  const isFormOpen = useOpenDialogs().some(({ kind }) => kind === 'form')

  const offerServerChange = async (serverUrl: string): Promise<void> => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('phone.server.switchTitle', { server: formatServerUrl(serverUrl) }),
      message: t('phone.server.switchMessage'),
      confirmLabel: t('phone.server.connect'),
    })
    return isConfirmed ? server.changeUrl(serverUrl) : clearLink()
  }

  const openLink = useEffectEvent(({ route, serverUrl }: Link): void => {
    if (serverUrl && serverUrl !== server.url) {
      void offerServerChange(serverUrl)
    } else if (isSignedOutRoute(route.name) === isSignedOut) {
      clearLink()
      // Back leads to the home screen in any case, so it need not stay mounted.
      const openRoute = isHome ? replace : navigate
      openRoute(route)
    } else if (!isSignedOut) {
      clearLink()
    }
  })

  useEffect(() => {
    if (link && !isFormOpen) {
      openLink(link)
    }
  }, [isFormOpen, link])
  return null
}
