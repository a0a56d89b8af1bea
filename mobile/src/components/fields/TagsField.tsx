import { useField, useTranslation, type Field } from '@rentlark/app-core'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { usePalette } from '../../config/theme'
import { Button } from '../Button'
import { ChipRow, ToggleChip } from '../ToggleChip'
import { useTextLayout } from '../use-text-layout'
import { FieldFrame } from './FieldFrame'
import { TextBox } from './TextBox'

const MIN_INPUT_WIDTH = 150

export const TagsField = ({ field }: { field: Field<'tags'> }): ReactNode => {
  const { t } = useTranslation()
  const { textSecondary } = usePalette()
  const { getColumnStyle } = useTextLayout()
  const { label, value, errorMessage, setValue, ref } = useField<string[]>(field)
  // Typed text is part of the value at once, so that a submit without a tap on Add does not lose it.
  const [draft, setDraft] = useState({ text: '', tag: '' })
  const tags = value.filter((tag) => tag !== draft.tag)
  const options = [
    ...field.options,
    ...tags
      .filter((tag) => !field.options.some((option) => option.value === tag))
      .map((tag) => ({ value: tag, label: tag })),
  ]

  const updateValue = (nextTags: string[], text: string): void => {
    const tag = nextTags.includes(text.trim()) ? '' : text.trim()
    setDraft({ text, tag })
    setValue(tag ? [...nextTags, tag] : nextTags)
  }
  const toggleTag = (tag: string): void =>
    updateValue(tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag], draft.text)
  const commitDraft = (): void => updateValue(value, '')

  return (
    <FieldFrame label={label} hint={field.hint} errorMessage={errorMessage} focusRef={ref}>
      <ChipRow>
        {options.map((option) => (
          <ToggleChip
            key={option.value}
            label={option.label}
            isSelected={tags.includes(option.value)}
            isDisabled={field.isDisabled}
            onPress={() => toggleTag(option.value)}
          />
        ))}
      </ChipRow>
      <View style={styles.draft}>
        <View style={getColumnStyle(MIN_INPUT_WIDTH)}>
          <TextBox
            accessibilityLabel={label}
            placeholder={t('phone.addOwn')}
            placeholderTextColor={textSecondary}
            value={draft.text}
            readOnly={field.isDisabled}
            onChangeText={(text) => updateValue(tags, text)}
            onSubmitEditing={commitDraft}
          />
        </View>
        <Button label={t('common.add')} isDisabled={draft.text.trim() === ''} onPress={commitDraft} />
      </View>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({ draft: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 2 } })
