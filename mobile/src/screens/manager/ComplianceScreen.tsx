import { useComplianceList, useComplianceViews } from '@rentlark/app-core/compliance'
import { useItemComplianceList } from '@rentlark/app-core/item-compliance'
import type { PropsWithChildren, ReactNode } from 'react'
import { ChipRow, ListScreen, ToggleChip } from '../../components'

const ClientList = ({ children }: PropsWithChildren): ReactNode => (
  <ListScreen list={useComplianceList()}>{children}</ListScreen>
)

const ItemList = ({ children }: PropsWithChildren): ReactNode => (
  <ListScreen list={useItemComplianceList()}>{children}</ListScreen>
)

export const ComplianceScreen = (): ReactNode => {
  const { view, options, selectView } = useComplianceViews()
  const List = view === 'items' ? ItemList : ClientList
  return (
    <List>
      <ChipRow>
        {options.map(({ value, label }) => (
          <ToggleChip
            key={value}
            role="radio"
            label={label}
            isSelected={value === view}
            style={{ flex: 1 }}
            onPress={() => selectView(value)}
          />
        ))}
      </ChipRow>
    </List>
  )
}
