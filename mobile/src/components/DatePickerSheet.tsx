import { useTranslation } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from './Button'
import { Sheet } from './Sheet'

interface DatePickerSheetProps {
  title: string
  onDone: () => void
  onDismiss: () => void
  children: ReactNode
}

/** The frame of a date picker that has no dialog of its own. */
export const DatePickerSheet = ({ title, onDone, onDismiss, children }: DatePickerSheetProps): ReactNode => {
  const { t } = useTranslation()
  return (
    <Sheet
      title={title}
      footer={<Button label={t('common.done')} variant="primary" onPress={onDone} />}
      onClose={onDismiss}
    >
      <View style={styles.picker}>{children}</View>
    </Sheet>
  )
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } })
