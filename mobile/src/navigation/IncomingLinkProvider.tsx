import { useRequiredContext } from '@rentlark/app-core'
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react'
import { Linking } from 'react-native'
import { parseLink, type Link } from './links'

interface IncomingLink {
  link: Link | null
  clearLink: () => void
}

const IncomingLinkContext = createContext<IncomingLink | null>(null)

export const useIncomingLink = (): IncomingLink => useRequiredContext(IncomingLinkContext, 'IncomingLinkProvider')

/** Holds the last link until it is opened, which can be after a sign-in or a change of server. */
export const IncomingLinkProvider = ({ children }: { children: ReactNode }): ReactNode => {
  const [link, setLink] = useState<Link | null>(null)

  useEffect(() => {
    const receiveUrl = (url: string | null, isInitial: boolean): void => {
      const nextLink = url ? parseLink(url) : null
      const name = nextLink?.route.name
      // The caller of the browser session handles its redirect, unless the system ended the app meanwhile.
      if (nextLink && name !== 'checkoutReturn' && (name !== 'signInCallback' || isInitial)) {
        setLink(nextLink)
      }
    }
    void Linking.getInitialURL().then((url) => receiveUrl(url, true))
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url, false))
    return () => subscription.remove()
  }, [])

  const value = useMemo(() => ({ link, clearLink: () => setLink(null) }), [link])
  return <IncomingLinkContext value={value}>{children}</IncomingLinkContext>
}
