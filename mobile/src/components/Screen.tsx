import { useRuntime, type Action, type Badge } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { createStylesHook } from '../config/theme'
import { InsideScreenContext } from '../context/inside-screen-context'
import { ActionBar } from './ActionBar'
import { Header } from './Header'
import { OfflineBanner } from './OfflineBanner'
import { ScrollBody } from './ScrollBody'
import { StatusChips } from './StatusChip'
import { useRefreshControl } from './use-refresh-control'

export interface ScreenProps {
  title: string
  /** The first line of the content. */
  subtitle?: string
  badges?: Badge[]
  /** Buttons in the footer. The primary one comes last, where a form has its submit button. */
  actions?: Action[]
  /** Entries of the header's menu. */
  menuActions?: Action[]
  /** Stays at the bottom, above the keyboard and before `actions`. */
  footer?: ReactNode
  /** `scroll` also pulls to refresh. `fill` adds no scrolling, padding or footer, for a virtualized list. */
  layout?: 'scroll' | 'form' | 'fill'
  children: ReactNode
}

const isPrimary = ({ variant }: Action): boolean => variant === 'primary'

export const Screen = ({
  title,
  subtitle,
  badges = [],
  actions = [],
  menuActions = [],
  footer,
  layout = 'scroll',
  children,
}: ScreenProps): ReactNode => {
  const { queryClient } = useRuntime()
  const styles = useStyles()
  const refreshControl = useRefreshControl(() => queryClient.refetchQueries({ type: 'active' }))
  const hasFooter = Boolean(footer) || actions.length > 0
  return (
    <InsideScreenContext value>
      <View style={styles.screen}>
        <Header title={title} menuActions={menuActions} />
        <OfflineBanner />
        {layout === 'fill' ? (
          children
        ) : (
          <ScrollBody
            refreshControl={layout === 'scroll' ? refreshControl : undefined}
            footer={
              hasFooter && (
                <>
                  {footer}
                  <ActionBar
                    actions={[...actions.filter((action) => !isPrimary(action)), ...actions.filter(isPrimary)]}
                  />
                </>
              )
            }
          >
            {(Boolean(subtitle) || badges.length > 0) && (
              <View style={styles.summary}>
                <StatusChips badges={badges} />
                {subtitle ? (
                  <Text variant="bodyLarge" style={styles.subtitle}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
            )}
            {children}
          </ScrollBody>
        )}
      </View>
    </InsideScreenContext>
  )
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  subtitle: { maxWidth: '100%', color: palette.textSecondary },
}))
