import { useTranslation } from '@rentlark/app-core'
import type { InspectionComparison } from '@rentlark/app-core/inspections'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { Caption, ImageGallery, Section, StatusChips } from '..'
import { createStylesHook, RADIUS } from '../../config/theme'

/** The pickup in the left column, and the return in the right. */
export const ComparisonSection = ({
  comparison: { title, sides, rows, footnote },
}: {
  comparison: InspectionComparison
}): ReactNode => {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Section title={title}>
      <View style={styles.columns}>
        {sides.map((side) => (
          <View key={side.title} style={[styles.column, styles.side]}>
            <View>
              <Text role="heading" variant="titleSmall">
                {side.title}
              </Text>
              <Caption>{side.time}</Caption>
            </View>
            <ImageGallery imageKeys={side.imageKeys} label={side.title} size="column" />
            {side.photoHint !== null && (
              <View style={styles.placeholder}>
                <Caption isCentered>{side.photoHint}</Caption>
              </View>
            )}
            {side.notes !== '' && <Text variant="bodyMedium">{side.notes}</Text>}
          </View>
        ))}
      </View>
      {rows.map(({ label, cells }) => (
        <View key={label} style={styles.row}>
          <Caption>{label}</Caption>
          <View style={styles.columns}>
            {cells.map(({ text, secondaryText, badges }, index) => (
              <View
                key={index}
                role="group"
                aria-label={[label, sides[index]?.title].join(t('common.separators.clause'))}
                style={styles.column}
              >
                {badges ? <StatusChips badges={badges} /> : <Text variant="bodyLarge">{text}</Text>}
                <Caption>{secondaryText}</Caption>
              </View>
            ))}
          </View>
        </View>
      ))}
      <Caption>{footnote}</Caption>
    </Section>
  )
}

const useStyles = createStylesHook((palette) => ({
  columns: { flexDirection: 'row', gap: 12 },
  column: { flex: 1, minWidth: 0 },
  side: { gap: 8 },
  placeholder: {
    aspectRatio: 4 / 3,
    justifyContent: 'center',
    padding: 8,
    borderRadius: RADIUS,
    backgroundColor: palette.surfaceVariant,
  },
  row: { gap: 4, paddingTop: 12, borderTopWidth: 1, borderColor: palette.border },
}))
