import { useGalleryImages, type ImageGalleryProps } from '@rentlark/app-core/media'
import { useState, type ReactNode } from 'react'
import { Pressable } from 'react-native'
import { MediaImage } from '../MediaImage'
import { ImageGrid } from './ImageGrid'
import { ImageViewer } from './ImageViewer'

/** Images that open in a zoomable full-screen viewer. */
export const ImageGallery = (props: ImageGalleryProps): ReactNode => {
  const images = useGalleryImages(props)
  const [openIndex, setOpenIndex] = useState<number | null>(null)
  const isLarge = props.size === 'large'
  return (
    <>
      <ImageGrid columnCount={isLarge || props.size === 'column' || images.length === 1 ? 1 : 2}>
        {images.map(({ key, label }, index) => (
          <Pressable
            key={key}
            role="button"
            aria-label={label}
            style={({ pressed }) => pressed && { opacity: 0.7 }}
            onPress={() => setOpenIndex(index)}
          >
            <MediaImage imageKey={key} aspectRatio={4 / 3} {...(isLarge && { size: 'full', fit: 'contain' })} />
          </Pressable>
        ))}
      </ImageGrid>
      {openIndex !== null && (
        <ImageViewer images={images} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </>
  )
}
