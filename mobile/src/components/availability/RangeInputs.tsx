import type { RangeInput } from '@rentlark/app-core/availability'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { DateInput, FieldFrame } from '..'

export const RangeInputs = ({ inputs }: { inputs: RangeInput[] }): ReactNode => (
  <View style={styles.row}>
    {inputs.map((input) => (
      <View key={input.label} style={styles.input}>
        <FieldFrame label={input.label}>
          <DateInput {...input} />
        </FieldFrame>
      </View>
    ))}
  </View>
)

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 }, input: { flex: 1 } })
