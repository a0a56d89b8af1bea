import { buildMediaPath, useRuntime, useSession, type ImageSize } from '@rentlark/app-core'
import { Image, type ImageContentFit, type ImageSource } from 'expo-image'
import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View, type DimensionValue } from 'react-native'
import { createStylesHook, RADIUS } from '../config/theme'
import { Icon } from './Icon'

export const useMediaSource = (imageKey: string | null, size: ImageSize): ImageSource | null => {
  const { serverUrl } = useRuntime().platform
  const { token } = useSession()
  return useMemo(
    () =>
      imageKey && token
        ? {
            uri: serverUrl + buildMediaPath(imageKey, size),
            headers: { Authorization: `Bearer ${token}` },
          }
        : null,
    [imageKey, serverUrl, size, token],
  )
}

interface MediaImageProps {
  /** Null shows a placeholder. */
  imageKey: string | null
  size?: ImageSize
  /** Read by screen readers. Without it the image is decorative. */
  alt?: string
  fit?: ImageContentFit
  width?: DimensionValue
  aspectRatio?: number
}

/** An image on the server, read with the session's token. */
export const MediaImage = ({
  imageKey,
  size = 'thumbnail',
  alt,
  fit = 'cover',
  width = '100%',
  aspectRatio = 1,
}: MediaImageProps): ReactNode => {
  const styles = useStyles()
  const [loadedUri, setLoadedUri] = useState<string>()
  const source = useMediaSource(imageKey, size)
  return (
    <View style={[styles.frame, { width, aspectRatio }]}>
      {(!source || source.uri !== loadedUri) && <Icon name="image-outline" />}
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          alt={alt ?? ''}
          accessible={Boolean(alt)}
          contentFit={fit}
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUri(source.uri)}
        />
      )}
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: palette.surfaceVariant,
  },
}))
