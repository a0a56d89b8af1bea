import { useNavigation, useTranslation } from '@rentlark/app-core'
import { useBusinessReport, type HeadlineFigure } from '@rentlark/app-core/reports'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import {
  Caption,
  FieldFrame,
  NoticeView,
  QueryView,
  RecordList,
  Screen,
  Section,
  SelectInput,
  useTextLayout,
} from '../../components'
import { RangeInputs } from '../../components/availability/RangeInputs'
import { createStylesHook, RADIUS } from '../../config/theme'

// A longer amount would wrap in half of a small phone's width.
const MAX_HALF_WIDTH_LENGTH = 12

const HeadlineTile = ({ figure: { label, value, caption, route } }: { figure: HeadlineFigure }): ReactNode => {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const isFullWidth = useTextLayout().isSingleColumn || value.length > MAX_HALF_WIDTH_LENGTH
  const styles = useStyles()
  return (
    <TouchableRipple
      borderless
      role="link"
      aria-label={[t('common.labeledValue', { label, value }), caption].join(t('common.separators.heading'))}
      style={[styles.cell, styles.tile, isFullWidth && styles.fullWidth]}
      onPress={() => navigate(route)}
    >
      <View>
        <Text variant="titleSmall">{label}</Text>
        <Text variant="titleLarge" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
          {value}
        </Text>
        <Caption>{caption}</Caption>
      </View>
    </TouchableRipple>
  )
}

export const ReportsScreen = (): ReactNode => {
  const styles = useStyles()
  const { title, rangeText, periodInput, dateInputs, isCustom, errorMessage, query } = useBusinessReport()
  return (
    <Screen title={title}>
      <FieldFrame label={periodInput.label} hint={isCustom ? undefined : rangeText}>
        <SelectInput {...periodInput} />
      </FieldFrame>
      {isCustom && <RangeInputs inputs={dateInputs} />}
      {errorMessage ? (
        <NoticeView notice={{ tone: 'warning', title: errorMessage }} />
      ) : (
        <QueryView query={query}>
          {({ headlines, furtherFigures }) => (
            <>
              <View style={styles.grid}>
                {headlines.map((figure) => (
                  <HeadlineTile key={figure.label} figure={figure} />
                ))}
              </View>
              {furtherFigures.length > 0 && (
                <Section isFlush>
                  <RecordList records={furtherFigures} />
                </Section>
              )}
            </>
          )}
        </QueryView>
      )}
    </Screen>
  )
}

const useStyles = createStylesHook(({ border, surface }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, flexBasis: '45%' },
  fullWidth: { flexBasis: '100%' },
  tile: { padding: 12, borderRadius: RADIUS, borderWidth: 1, borderColor: border, backgroundColor: surface },
  value: { marginVertical: 2, fontVariant: ['tabular-nums'] },
}))
