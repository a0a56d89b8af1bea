import { useTranslation } from '@rentlark/app-core'
import type { Size } from '@rentlark/app-core/media'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Text, ThemeProvider } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStylesHook, GUTTER, MAX_TITLE_SCALE, THEMES } from '../../config/theme'
import { IconButton } from '../IconButton'
import { Overlay } from '../Overlay'

interface MediaOverlayProps {
  title: string
  footer?: ReactNode
  onClose: () => void
  /** `stageSize` is the area between the header and the footer; it is empty until the first layout. */
  children: (stageSize: Size) => ReactNode
}

/** The full-screen frame of the camera, the crop step and the viewer. It is dark in both colour schemes. */
export const MediaOverlay = ({ title, footer, onClose, children }: MediaOverlayProps): ReactNode => {
  const { t } = useTranslation()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const styles = useStyles()
  const [stageSize, setStageSize] = useState<Size>({ width: 0, height: 0 })
  return (
    <Overlay label={title} isFullHeight style={styles.overlay} onClose={onClose}>
      <ThemeProvider theme={THEMES.dark}>
        <View
          style={[styles.frame, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
        >
          <View style={styles.header}>
            <IconButton icon="close" label={t('common.close')} color={THEMES.dark.palette.text} onPress={onClose} />
            <Text
              role="heading"
              variant="titleLarge"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
              style={styles.fill}
            >
              {title}
            </Text>
          </View>
          <View style={styles.stage} onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}>
            {children(stageSize)}
          </View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </ThemeProvider>
    </Overlay>
  )
}

const useStyles = createStylesHook((palette) => ({
  overlay: { marginTop: 0 },
  frame: { flex: 1, backgroundColor: palette.header },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 4 },
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: 'black' },
  footer: { gap: 12, padding: GUTTER },
}))
