import type { Option } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createStylesHook, RADIUS } from '../../config/theme'
import { MenuRow } from '../MenuRow'
import { ChipRow, ToggleChip } from '../ToggleChip'
import type { ControlProps } from './FieldFrame'

interface OptionRowProps {
  option: Option
  isSelected: boolean
  isDisabled?: boolean
  onSelect: (value: string) => void
}

export const OptionRow = ({ option: { value, label, description }, onSelect, ...state }: OptionRowProps): ReactNode => (
  <MenuRow
    {...state}
    role="radio"
    label={label}
    description={description}
    icon={state.isSelected ? 'radiobox-marked' : 'radiobox-blank'}
    onPress={() => onSelect(value)}
  />
)

/** Shows every option: as chips, or as rows if they have descriptions. */
export const ChoiceGroup = ({
  label,
  value,
  options,
  isDisabled,
  onChange,
}: ControlProps & { options: Option[] }): ReactNode => {
  const styles = useStyles()
  const hasDescriptions = options.some((option) => option.description)
  return (
    <View role="radiogroup" aria-label={label} style={hasDescriptions && styles.rows}>
      {hasDescriptions ? (
        options.map((option) => (
          <OptionRow
            key={option.value}
            option={option}
            isSelected={option.value === value}
            isDisabled={isDisabled}
            onSelect={onChange}
          />
        ))
      ) : (
        <ChipRow>
          {options.map((option) => (
            <ToggleChip
              key={option.value}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              isDisabled={isDisabled}
              style={styles.chip}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  rows: {
    padding: 4,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  chip: { flexGrow: 1 },
}))
