import { useTranslation } from '@rentlark/app-core'
import { MAX_SEARCH_LENGTH } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { CONTROL_HEIGHT, createStylesHook, RADIUS, usePalette } from '../config/theme'
import { Icon } from './Icon'
import { IconButton } from './IconButton'

interface SearchInputProps extends Pick<TextInputProps, 'autoFocus' | 'placeholder'> {
  value: string
  onChange: (text: string) => void
}

export const SearchInput = ({ value, onChange, ...inputProps }: SearchInputProps): ReactNode => {
  const { t } = useTranslation()
  const { textSecondary, accent } = usePalette()
  const styles = useStyles()
  return (
    <View style={styles.frame}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={t('common.search')}
        placeholderTextColor={textSecondary}
        cursorColor={accent}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        style={styles.input}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={onChange}
        {...inputProps}
      />
      {value !== '' && <IconButton icon="close" label={t('common.clear')} onPress={() => onChange('')} />}
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADIUS,
    backgroundColor: palette.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 8,
    fontSize: 16,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}))
