import { useTranslation } from '@rentlark/app-core'
import { fitSize, type GalleryImage, type Size } from '@rentlark/app-core/media'
import { Image } from 'expo-image'
import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit'
import { Caption } from '../Caption'
import { EmptyState, LoadingState } from '../EmptyState'
import { IconButton } from '../IconButton'
import { useMediaSource } from '../MediaImage'
import { MediaOverlay } from './MediaOverlay'

const Slide = ({ image, stageSize }: { image: GalleryImage; stageSize: Size }): ReactNode => {
  const { t } = useTranslation()
  const source = useMediaSource(image.key, 'full')
  const [imageSize, setImageSize] = useState<Size>()
  const [hasFailed, setHasFailed] = useState(false)
  if (hasFailed) {
    return <EmptyState icon="image-off-outline" hint={t('media.viewer.unavailable')} />
  }
  return (
    <View style={fitSize(imageSize ?? stageSize, stageSize)}>
      {!imageSize && <LoadingState />}
      {/* Downscaling to the view's size would blur the zoomed image. */}
      <Image
        source={source}
        alt={image.label}
        accessible
        contentFit="contain"
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
        onLoad={(event) => setImageSize(event.source)}
        onError={() => setHasFailed(true)}
      />
    </View>
  )
}

interface ImageViewerProps {
  images: GalleryImage[]
  initialIndex: number
  onClose: () => void
}

/** A full-screen viewer that pages by swipe or buttons, and zooms by pinch or double tap. */
export const ImageViewer = ({ images, initialIndex, onClose }: ImageViewerProps): ReactNode => {
  const { t } = useTranslation()
  const galleryRef = useRef<GalleryRefType>(null)
  const [index, setIndex] = useState(initialIndex)

  const footer = (
    <View style={styles.footer}>
      <IconButton
        icon="chevron-left"
        label={t('media.viewer.previous')}
        isDisabled={index === 0}
        onPress={() => galleryRef.current?.setIndex(index - 1)}
      />
      <View style={styles.hint}>
        <Caption isCentered>{t('media.viewer.zoomHint')}</Caption>
      </View>
      <IconButton
        icon="chevron-right"
        label={t('media.viewer.next')}
        isDisabled={index === images.length - 1}
        onPress={() => galleryRef.current?.setIndex(index + 1)}
      />
    </View>
  )

  return (
    <MediaOverlay
      title={t('media.position', { number: index + 1, total: images.length })}
      footer={footer}
      onClose={onClose}
    >
      {(stageSize) =>
        stageSize.width > 0 && (
          <Gallery
            ref={galleryRef}
            data={images}
            initialIndex={initialIndex}
            windowSize={3}
            keyExtractor={({ key }) => key}
            renderItem={(image) => <Slide image={image} stageSize={stageSize} />}
            onIndexChange={setIndex}
          />
        )
      }
    </MediaOverlay>
  )
}

const styles = StyleSheet.create({ footer: { flexDirection: 'row', alignItems: 'center' }, hint: { flex: 1 } })
