import { useTranslation } from '../..'

/** The props of both apps' `ImageGallery`. */
export interface ImageGalleryProps {
  imageKeys: string[]
  /** Tells screen readers what the images show. */
  label: string
  /** `large` shows each image whole and at full resolution, for reading a document. `column` stacks thumbnails. */
  size?: 'small' | 'large' | 'column'
}

export interface GalleryImage {
  key: string
  label: string
}

export const useGalleryImages = ({ imageKeys, label }: ImageGalleryProps): GalleryImage[] => {
  const { t } = useTranslation()
  return imageKeys.map((key, index) => ({
    key,
    label: t('media.viewer.imageLabel', { label, number: index + 1, total: imageKeys.length }),
  }))
}
