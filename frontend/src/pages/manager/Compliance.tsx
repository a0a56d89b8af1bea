import { Tab, Tabs } from '@mui/material'
import { useComplianceList, useComplianceViews } from '@rentlark/app-core/compliance'
import { useItemComplianceList } from '@rentlark/app-core/item-compliance'
import { useState, type PropsWithChildren, type ReactNode } from 'react'
import { ListPage } from '@/components'

const ClientList = ({ children }: PropsWithChildren): ReactNode => (
  <ListPage list={useComplianceList()}>{children}</ListPage>
)

const ItemList = ({ children }: PropsWithChildren): ReactNode => (
  <ListPage list={useItemComplianceList()}>{children}</ListPage>
)

const Compliance = (): ReactNode => {
  const { label, view, options, selectView } = useComplianceViews()
  // The tabs mount again with each list, and the selected one then takes the focus back.
  const [hasSwitched, setHasSwitched] = useState(false)
  const List = view === 'items' ? ItemList : ClientList

  const switchView = (nextView: string): void => {
    setHasSwitched(true)
    selectView(nextView)
  }

  return (
    <List>
      <Tabs
        aria-label={label}
        value={view}
        onChange={(_, value) => switchView(value)}
        textColor="secondary"
        indicatorColor="secondary"
        sx={{ borderBottom: 1, borderColor: 'divider' }}
      >
        {options.map((option) => (
          <Tab
            key={option.value}
            value={option.value}
            label={option.label}
            autoFocus={hasSwitched && option.value === view}
          />
        ))}
      </Tabs>
    </List>
  )
}

export default Compliance
