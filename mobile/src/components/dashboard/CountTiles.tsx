import { useNavigation, useTranslation } from '@rentlark/app-core'
import type { DashboardCount } from '@rentlark/app-core/dashboard'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { Caption, Icon, useTextLayout } from '..'
import { createStylesHook, RADIUS, usePalette } from '../../config/theme'

const MIN_WIDE_TILE_WIDTH = 135
const MIN_TILE_WIDTH = 100

/** Where they fit, today's two counts share the first row, and the other three share the second. */
export const CountTiles = ({ counts }: { counts: DashboardCount[] }): ReactNode => {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { tones } = usePalette()
  const styles = useStyles()
  const { getColumnStyle } = useTextLayout()
  return (
    <View style={styles.tiles}>
      {counts.map(({ label, value, icon, tone, route }, index) => (
        <TouchableRipple
          key={label}
          borderless
          role="link"
          aria-label={t('common.labeledValue', { label, value })}
          style={[
            styles.tile,
            getColumnStyle(index < 2 ? MIN_WIDE_TILE_WIDTH : MIN_TILE_WIDTH),
            index < 2 && styles.wideTile,
          ]}
          onPress={() => navigate(route)}
        >
          <View>
            <View style={styles.heading}>
              <Text variant="headlineSmall" style={styles.value}>
                {value}
              </Text>
              <View style={[styles.icon, { backgroundColor: tones[tone].background }]}>
                <Icon name={icon} size={20} color={tones[tone].text} />
              </View>
            </View>
            <Caption>{label}</Caption>
          </View>
        </TouchableRipple>
      ))}
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    padding: 12,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  wideTile: { minWidth: '45%' },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 6,
  },
  value: { fontWeight: '600' },
  icon: { padding: 6, borderRadius: RADIUS },
}))
