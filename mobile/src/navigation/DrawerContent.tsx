import { useDrawerStatus } from '@react-navigation/drawer'
import { useNavigationState } from '@react-navigation/native'
import {
  BusinessContext,
  useAccount,
  useBusinessScope,
  useMenu,
  useTranslation,
  type MenuEntry,
  useStartRoute,
} from '@rentlark/app-core'
import type { Route } from '@rentlark/contract'
import { useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Divider, Text, TouchableRipple } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon, Logo, MenuRow } from '../components'
import { createStylesHook, GUTTER, usePalette } from '../config/theme'

interface DrawerContentProps {
  onSelect: (route: Route) => void
}

const DrawerMenu = ({ onSelect }: DrawerContentProps): ReactNode => {
  const { t } = useTranslation()
  const { user } = useAccount()
  const { businesses, activeBusiness, accountEntries, screenEntries } = useMenu()
  const { onHeader } = usePalette()
  const { top, bottom, left } = useSafeAreaInsets()
  const styles = useStyles()
  const rootRouteName = useNavigationState((state) => state.routes[0]?.state?.routes[0]?.name ?? 'home')
  const isClosed = useDrawerStatus() === 'closed'
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false)

  const renderEntry = ({ route, ...entry }: MenuEntry, isSelected: boolean): ReactNode => (
    <MenuRow
      {...entry}
      key={route.businessId ?? route.name}
      isSelected={isSelected}
      onPress={() => {
        setIsSwitcherOpen(false)
        onSelect(route)
      }}
    />
  )
  const renderScreenEntry = (entry: MenuEntry): ReactNode => renderEntry(entry, entry.route.name === rootRouteName)
  const businessName = activeBusiness?.label ?? t('common.appName')

  return (
    <View role="navigation" aria-hidden={isClosed} style={styles.drawer}>
      <View style={[styles.header, { paddingTop: top, paddingLeft: left }]}>
        <TouchableRipple
          role="button"
          aria-label={t('common.labeledValue', { label: t('navigation.switchBusiness'), value: businessName })}
          aria-expanded={isSwitcherOpen}
          rippleColor="rgba(255, 255, 255, 0.16)"
          disabled={businesses.length === 0}
          onPress={() => setIsSwitcherOpen(!isSwitcherOpen)}
        >
          <View style={styles.switcher}>
            <Logo size={36} color={onHeader} />
            <View style={styles.names}>
              <Text variant="titleMedium" numberOfLines={2} style={styles.businessName}>
                {businessName}
              </Text>
              <Text variant="bodySmall" numberOfLines={1} style={styles.userName}>
                {[activeBusiness?.description, user.displayName || user.email].filter(Boolean).join(' · ')}
              </Text>
            </View>
            {businesses.length > 0 && <Icon name={isSwitcherOpen ? 'chevron-up' : 'chevron-down'} color={onHeader} />}
          </View>
        </TouchableRipple>
      </View>
      <ScrollView contentContainerStyle={[styles.entries, { paddingBottom: bottom + 8, paddingLeft: left + 8 }]}>
        {isSwitcherOpen
          ? businesses.map((entry) => renderEntry(entry, entry === activeBusiness))
          : screenEntries.slice(0, -1).map(renderScreenEntry)}
        {businesses.length > 0 && <Divider style={styles.divider} />}
        {[...accountEntries, ...screenEntries.slice(-1)].map(renderScreenEntry)}
      </ScrollView>
    </View>
  )
}

export const DrawerContent = (props: DrawerContentProps): ReactNode => (
  <BusinessContext value={useBusinessScope(useStartRoute().businessId).data ?? null}>
    <DrawerMenu {...props} />
  </BusinessContext>
)

const useStyles = createStylesHook((palette) => ({
  drawer: { flex: 1 },
  header: { backgroundColor: palette.header },
  switcher: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: GUTTER, minHeight: 80 },
  names: { flex: 1 },
  businessName: { color: palette.onHeader },
  userName: { color: palette.onHeader, opacity: 0.75 },
  entries: { padding: 8 },
  divider: { marginVertical: 8 },
}))
