import { useField, useTranslation, type Field } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Switch, Text, TouchableRipple } from 'react-native-paper'
import { CONTROL_HEIGHT, usePalette } from '../../config/theme'
import { Caption } from '../Caption'
import { Icon } from '../Icon'
import { FieldFrame } from './FieldFrame'

interface ToggleRowProps {
  role: 'checkbox' | 'switch'
  label: string
  description?: string
  value: boolean
  isDisabled?: boolean
  onChange: (value: boolean) => void
}

/** A checkbox or a switch whose whole row is the touch target. */
export const ToggleRow = ({ role, label, description, value, isDisabled, onChange }: ToggleRowProps): ReactNode => {
  const { t } = useTranslation()
  const { accent } = usePalette()
  return (
    <TouchableRipple
      role={role}
      aria-label={description ? [label, description].join(t('common.separators.clause')) : label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <View aria-hidden style={[styles.row, isDisabled && styles.disabled]}>
        {role === 'checkbox' && (
          <Icon
            name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={value ? accent : undefined}
          />
        )}
        <View style={styles.label}>
          <Text variant="bodyLarge">{label}</Text>
          <Caption>{description}</Caption>
        </View>
        {role === 'switch' && <Switch value={value} />}
      </View>
    </TouchableRipple>
  )
}

export const ToggleField = ({ field }: { field: Field<'checkbox' | 'switch'> }): ReactNode => {
  const { label, value, errorMessage, setValue, ref } = useField<boolean>(field)
  return (
    <FieldFrame errorMessage={errorMessage} focusRef={ref}>
      <ToggleRow
        role={field.type}
        label={label}
        description={field.hint}
        value={value}
        isDisabled={field.isDisabled}
        onChange={setValue}
      />
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 4,
    pointerEvents: 'none',
  },
  disabled: { opacity: 0.5 },
  label: { flex: 1, minWidth: 0 },
})
