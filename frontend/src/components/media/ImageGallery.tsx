import { Box, ButtonBase } from '@mui/material'
import { useGalleryImages, type ImageGalleryProps } from '@rentlark/app-core/media'
import { lazy, Suspense, useState, type ReactNode } from 'react'
import { MediaImage } from '../MediaImage'

const ImageViewer = lazy(async () => ({ default: (await import('./ImageViewer')).ImageViewer }))

const GRID_COLUMNS = {
  small: { xs: 'repeat(2, 1fr)', sm: 'repeat(auto-fill, minmax(200px, 1fr))' },
  column: 'minmax(0, 1fr)',
  large: 'repeat(auto-fit, minmax(min(320px, 100%), 1fr))',
}

/** Images that open in a zoomable full-screen viewer. */
export const ImageGallery = ({ size = 'small', ...props }: ImageGalleryProps): ReactNode => {
  const images = useGalleryImages(props)
  const [openIndex, setOpenIndex] = useState<number | null>(null)
  return (
    images.length > 0 && (
      <Box sx={{ display: 'grid', gap: 1, gridTemplateColumns: GRID_COLUMNS[size] }}>
        {images.map(({ key, label }, index) => (
          <ButtonBase
            key={key}
            aria-haspopup="dialog"
            onClick={() => setOpenIndex(index)}
            sx={{ borderRadius: 1, cursor: 'zoom-in' }}
          >
            <MediaImage
              imageKey={key}
              alt={label}
              aspectRatio={4 / 3}
              {...(size === 'large' && { size: 'full', fit: 'contain' })}
            />
          </ButtonBase>
        ))}
        <Suspense>
          {openIndex !== null && (
            <ImageViewer images={images} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
          )}
        </Suspense>
      </Box>
    )
  )
}
