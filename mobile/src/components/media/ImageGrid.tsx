import { Children, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

const CELL_PADDING = 4

export const ImageGrid = ({ columnCount, children }: { columnCount: number; children: ReactNode[] }): ReactNode =>
  children.length > 0 && (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={{ width: `${100 / columnCount - 0.01}%`, padding: CELL_PADDING }}>{child}</View>
      ))}
    </View>
  )

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING } })
