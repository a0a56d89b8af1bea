import { Box } from '@mui/material'
import { buildMediaPath, type ImageSize } from '@rentlark/app-core'
import { useState, type ReactNode } from 'react'
import { Icon } from './Icon'

interface MediaImageProps {
  /** Null shows a placeholder, as does an image that fails to load. */
  imageKey: string | null
  /** Empty for an image that only accompanies a name. */
  alt?: string
  size?: ImageSize
  width?: number | string
  aspectRatio?: number
  fit?: 'cover' | 'contain'
}

/** An image on the server, read with the session cookie. */
export const MediaImage = ({
  imageKey,
  alt = '',
  size = 'thumbnail',
  width = '100%',
  aspectRatio = 1,
  fit = 'cover',
}: MediaImageProps): ReactNode => {
  const [failedKey, setFailedKey] = useState<string | null>(null)
  const frameStyle = { flexShrink: 0, width, aspectRatio, borderRadius: 1, bgcolor: 'background.variant' }

  return imageKey && imageKey !== failedKey ? (
    <Box
      component="img"
      src={buildMediaPath(imageKey, size)}
      alt={alt}
      loading="lazy"
      onError={() => setFailedKey(imageKey)}
      sx={{ ...frameStyle, display: 'block', objectFit: fit }}
    />
  ) : (
    <Box sx={{ ...frameStyle, display: 'grid', placeItems: 'center', color: 'outline' }}>
      <Icon name="gallery" fontSize="small" titleAccess={alt || undefined} />
    </Box>
  )
}
