import { buildMediaPath, useTranslation } from '@rentlark/app-core'
import type { GalleryImage } from '@rentlark/app-core/media'
import { useState, type ReactNode } from 'react'
import { Lightbox } from 'yet-another-react-lightbox'
import Counter from 'yet-another-react-lightbox/plugins/counter'
import 'yet-another-react-lightbox/plugins/counter.css'
import Zoom from 'yet-another-react-lightbox/plugins/zoom'
import 'yet-another-react-lightbox/styles.css'
import { NoticeView } from '../NoticeView'

const HIDDEN_ARROWS = { buttonPrev: () => null, buttonNext: () => null }

// The controls are white, and a zoomed document under them usually is too.
const CONTROL_BACKDROP = { backgroundColor: 'var(--mui-palette-header-background)', borderRadius: 8 }

interface ImageViewerProps {
  images: GalleryImage[]
  initialIndex: number
  onClose: () => void
}

/** A full-screen viewer that zooms by wheel, pinch, double tap, keyboard and buttons. */
export const ImageViewer = ({ images, initialIndex, onClose }: ImageViewerProps): ReactNode => {
  const { t } = useTranslation()
  // A new array would return the lightbox to `initialIndex`.
  const [slides] = useState(() => images.map(({ key, label }) => ({ src: buildMediaPath(key, 'full'), alt: label })))
  return (
    <Lightbox
      open
      index={initialIndex}
      slides={slides}
      plugins={[Counter, Zoom]}
      carousel={{ finite: true, preload: 1 }}
      controller={{ closeOnPullDown: true }}
      zoom={{ maxZoomPixelRatio: 3, scrollToZoom: true }}
      styles={{ button: CONTROL_BACKDROP, toolbar: { gap: 8 } }}
      counter={{ container: { style: CONTROL_BACKDROP } }}
      render={{
        iconError: () => <NoticeView notice={{ tone: 'neutral', title: t('media.viewer.unavailable') }} />,
        ...(images.length === 1 && HIDDEN_ARROWS),
      }}
      labels={{
        Lightbox: t('media.photos'),
        'Photo gallery': t('media.photos'),
        Carousel: t('media.photos'),
        Slide: t('media.photo'),
        '{index} of {total}': t('media.position', { number: '{index}', total: '{total}' }),
        Previous: t('media.viewer.previous'),
        Next: t('media.viewer.next'),
        'Zoom in': t('media.viewer.zoomIn'),
        'Zoom out': t('media.viewer.zoomOut'),
        Close: t('common.close'),
      }}
      close={onClose}
    />
  )
}
