import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { DateInput, FieldFrame, MIN_DATE_INPUT_WIDTH, useTextLayout } from '..'

export const RangeInputs = ({ inputs }: { inputs: ComponentProps<typeof DateInput>[] }): ReactNode => {
  const { getColumnStyle } = useTextLayout()
  return (
    <View style={styles.row}>
      {inputs.map((input) => (
        <View key={input.label} style={getColumnStyle(MIN_DATE_INPUT_WIDTH)}>
          <FieldFrame label={input.label}>
            <DateInput {...input} />
          </FieldFrame>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } })
