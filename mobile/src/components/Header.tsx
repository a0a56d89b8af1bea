import {
  DrawerActions,
  useNavigation as useStackNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native'
import {
  PALETTES,
  useMenu,
  useNavigation,
  useNotificationButton,
  useOptionalBusiness,
  useStartRoute,
  useTranslation,
  type Action,
} from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStylesHook, MAX_TITLE_SCALE, usePalette } from '../config/theme'
import { ActionMenu } from './ActionMenu'
import { IconButton } from './IconButton'
import { UploadIndicator } from './uploads/UploadIndicator'

const MAX_UNREAD_COUNT = 99
const MIN_LARGE_TITLE_WIDTH = 360

const NotificationButton = (): ReactNode => {
  const { navigate } = useNavigation()
  const { onHeader } = usePalette()
  const styles = useStyles()
  const { count, label } = useNotificationButton()
  return (
    <View>
      <IconButton
        icon="notifications"
        label={label}
        color={onHeader}
        onPress={() => navigate({ name: 'notifications' })}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="labelMedium" allowFontScaling={false} style={styles.count}>
            {count > MAX_UNREAD_COUNT ? `${MAX_UNREAD_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  )
}

/** Returns whether the screen is one of the drawer's, with no screen below it. */
const useIsTopLevel = (): boolean => {
  const { key, name } = useRoute()
  const isFirst = useNavigationState(({ routes }) => routes[0]?.key === key)
  const topLevelRoutes = [useStartRoute(), ...useMenu().screenEntries.map(({ route }) => route)]
  return isFirst && topLevelRoutes.some((route) => route.name === name)
}

export const Header = ({ title, menuActions }: { title: string; menuActions: Action[] }): ReactNode => {
  const { t } = useTranslation()
  const { goBack, navigate } = useNavigation()
  const { dispatch } = useStackNavigation()
  const { onHeader } = usePalette()
  const { top } = useSafeAreaInsets()
  const styles = useStyles()
  const startRoute = useStartRoute()
  const isTopLevel = useIsTopLevel()
  const scope = useOptionalBusiness()
  const isNarrow = useWindowDimensions().width < MIN_LARGE_TITLE_WIDTH
  return (
    <View style={[styles.header, { paddingTop: top + 4 }]}>
      {isTopLevel ? (
        <IconButton
          icon="menu"
          label={t('navigation.menu')}
          color={onHeader}
          onPress={() => dispatch(DrawerActions.openDrawer())}
        />
      ) : (
        <IconButton icon="arrow-left" label={t('common.back')} color={onHeader} onPress={() => goBack(startRoute)} />
      )}
      <Text
        role="heading"
        variant={isNarrow ? 'titleMedium' : 'titleLarge'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {isTopLevel && scope?.isManager && (
        <IconButton
          icon="search"
          label={t('search.label')}
          color={onHeader}
          onPress={() => navigate({ name: 'search' })}
        />
      )}
      {isTopLevel && scope && <UploadIndicator />}
      {isTopLevel && scope && <NotificationButton />}
      <ActionMenu actions={menuActions} color={onHeader} />
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  header: { flexDirection: 'row', alignItems: 'center', padding: 4, backgroundColor: palette.header },
  title: { flex: 1, marginLeft: 4, marginRight: 8, color: palette.onHeader },
  badge: {
    position: 'absolute',
    top: 6,
    right: 4,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 9,
    backgroundColor: PALETTES.dark.accent,
    pointerEvents: 'none',
  },
  count: { color: PALETTES.dark.onAccent, textAlign: 'center' },
}))
