import { useState, type ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { usePalette } from '../config/theme'

/** Returns a pull-to-refresh control that spins only for the user's own pull, not for background refetches. */
export const useRefreshControl = (refetch: () => Promise<unknown>): ReactElement<RefreshControlProps> => {
  const { accent, surface } = usePalette()
  const [isRefreshing, setIsRefreshing] = useState(false)
  const refreshData = (): void => {
    setIsRefreshing(true)
    void refetch().finally(() => setIsRefreshing(false))
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={surface}
      onRefresh={refreshData}
    />
  )
}
