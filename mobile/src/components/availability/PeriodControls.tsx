import { useTranslation } from '@rentlark/app-core'
import type { PeriodNavigation } from '@rentlark/app-core/availability'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Button, IconButton } from '..'
import { MAX_TITLE_SCALE } from '../../config/theme'

export const PeriodControls = ({
  period: { label, showPrevious, showNext, showToday },
}: {
  period: PeriodNavigation
}): ReactNode => {
  const { t } = useTranslation()
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('availability.previous')}
        isDisabled={!showPrevious}
        onPress={() => showPrevious?.()}
      />
      <Text variant="titleSmall" aria-live="polite" maxFontSizeMultiplier={MAX_TITLE_SCALE} style={styles.label}>
        {label}
      </Text>
      <IconButton icon="chevron-right" label={t('availability.next')} onPress={showNext} />
      {showToday && <Button label={t('availability.today')} variant="text" onPress={showToday} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, textAlign: 'center' },
})
