import type { ReactNode } from 'react'
import { View } from 'react-native'
import { ProgressBar } from 'react-native-paper'

/** Renders nothing for a null `fraction`. The wrapper keeps Paper's bar from taking its parent's height in a browser. */
export const UploadProgress = ({ label, fraction }: { label: string; fraction: number | null }): ReactNode =>
  fraction !== null && (
    <View>
      <ProgressBar aria-label={label} progress={fraction} />
    </View>
  )
