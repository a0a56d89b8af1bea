import { useRequiredContext } from '@rentlark/app-core'
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react'
import { Linking } from 'react-native'
import { useDependencies } from '../context/dependencies-context'
import { parseLink, type Link } from './links'

interface IncomingLink {
  link: Link | null
  clearLink: () => void
}

const IncomingLinkContext = createContext<IncomingLink | null>(null)

export const useIncomingLink = (): IncomingLink => useRequiredContext(IncomingLinkContext, 'IncomingLinkProvider')

/** Holds the last link until it is opened, which can be after a sign-in or a change of server. */
export const IncomingLinkProvider = ({ children }: { children: ReactNode }): ReactNode => {
  const { subscribeToLinks } = useDependencies()
  const [links, setLinks] = useState<Link[]>([])

  useEffect(() => {
    const receiveUrl = (url: string | null): void => {
      const link = url ? parseLink(url) : null
      // The payment sheet receives its own return link.
      if (link && link.route.name !== 'checkoutReturn') {
        // A sign-in's redirect must not replace the link that is waiting for that sign-in.
        setLinks((waitingLinks) => (link.route.name === 'signInCallback' ? [link, ...waitingLinks] : [link]))
      }
    }
    void Linking.getInitialURL().then(receiveUrl)
    return subscribeToLinks(receiveUrl)
  }, [subscribeToLinks])

  const value = useMemo(
    () => ({
      link: links[0] ?? null,
      clearLink: () => setLinks((waitingLinks) => waitingLinks.filter((link) => link !== links[0])),
    }),
    [links],
  )
  return <IncomingLinkContext value={value}>{children}</IncomingLinkContext>
}
