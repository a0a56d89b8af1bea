import { areItemRowsEqual, type ItemRowModel, type ItemRowsModel } from '@rentlark/app-core/bookings'
import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { Caption, FormField, IconButton, SearchInput, useTextLayout } from '..'
import { createStylesHook } from '../../config/theme'
import { InlineActions } from './InlineActions'
import { ItemChooser } from './ItemChooser'

export const MIN_NAME_WIDTH = 150
export const QUANTITY_WIDTH = 80

const Row = ({ row }: { row: ItemRowModel }): ReactNode => {
  const { itemField, name, availability, quantityField, priceField, removal } = row
  const styles = useStyles()
  const { getColumnStyle, scaleLength } = useTextLayout()
  const availabilityText = availability && (
    <Text variant="bodySmall" style={availability.isShort ? styles.short : styles.free}>
      {availability.text}
    </Text>
  )
  return (
    <View {...(!itemField && { role: 'group', 'aria-label': name })} style={styles.group}>
      <View style={styles.row}>
        {itemField ? (
          <View style={getColumnStyle(MIN_NAME_WIDTH)}>
            <FormField field={itemField} />
          </View>
        ) : (
          <View style={[getColumnStyle(MIN_NAME_WIDTH), styles.settledItem]}>
            <Text variant="titleSmall">{name}</Text>
            {availabilityText}
          </View>
        )}
        {quantityField && (
          <View style={{ width: scaleLength(QUANTITY_WIDTH) }}>
            <FormField field={quantityField} />
          </View>
        )}
        {removal && (
          <View style={styles.removal}>
            <IconButton icon="delete" label={removal.label} onPress={removal.removeRow} />
          </View>
        )}
      </View>
      {itemField && availabilityText}
      {priceField && <FormField field={priceField} />}
    </View>
  )
}

const ItemRow = memo(Row, areItemRowsEqual)

export const ItemRows = ({
  items: { rows, search, showMoreAction, selection },
}: {
  items: ItemRowsModel
}): ReactNode => (
  <>
    {search && <SearchInput value={search.text} onChange={search.setText} />}
    {rows.map((row) => (
      <ItemRow key={row.key} row={row} />
    ))}
    <Caption>{search?.resultText}</Caption>
    <InlineActions actions={[showMoreAction]} />
    {selection && <ItemChooser selection={selection} />}
  </>
)

const useStyles = createStylesHook((palette) => ({
  group: { gap: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  settledItem: { justifyContent: 'flex-end', paddingBottom: 6 },
  removal: { justifyContent: 'flex-end', marginHorizontal: -8 },
  free: { color: palette.textSecondary },
  short: { fontWeight: '600', color: palette.tones.danger.text },
}))
