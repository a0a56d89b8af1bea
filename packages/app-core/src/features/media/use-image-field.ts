import { useRef, useState } from 'react'
import {
  useBusiness,
  useErrorMessages,
  useField,
  useOfflineReason,
  useRuntime,
  useTranslation,
  type Field,
  type FieldState,
  type LocalImage,
} from '../..'

/** A media key, or an image that is not uploaded yet. */
type FieldImage = string | LocalImage

export interface ImageTile {
  key: string
  image: FieldImage
  label: string
  remove: () => void
}

/** The crop step of one chosen picture. */
export interface CropStep<Source> {
  /** Differs for each picture of a selection. */
  key: number
  source: Source
  title: string
  isSaving: boolean
  /** From 0 to 1 during a direct upload, and otherwise null. */
  progress: number | null
  errorMessage: string | null
  /** Adds the image that `encode` returns, and continues with the next picture. Never rejects. */
  acceptImage: (encode: () => Promise<LocalImage>) => Promise<void>
  /** Drops the picture, cancels its upload, and continues with the next one. */
  skipImage: () => void
}

export interface ImageFieldState<Source> extends Pick<FieldState<unknown>, 'label' | 'errorMessage' | 'ref'> {
  images: ImageTile[]
  /** Such as "2 of 8". */
  countLabel: string
  remainingCount: number
  disabledReason: string | null
  /** Starts the crop step of each of `sources`, up to `remainingCount`. */
  addSources: (sources: Source[]) => void
  cropStep: CropStep<Source> | null
}

const IDLE_STATUS = { isSaving: false, progress: null, errorMessage: null }

/** The state of an `images` field. `Source` is the app's own form of a picture that was taken or chosen. */
export const useImageField = <Source>(field: Field<'images'>): ImageFieldState<Source> => {
  const { t } = useTranslation()
  const { describeError } = useErrorMessages()
  const { api } = useRuntime()
  const businessId = useBusiness().business.id
  const offlineReason = useOfflineReason()
  const { label, value, errorMessage, setValue, ref } = useField<FieldImage[]>(field)
  const [selection, setSelection] = useState({ sources: [] as Source[], index: 0, isTruncated: false })
  const [status, setStatus] = useState<Pick<CropStep<Source>, keyof typeof IDLE_STATUS>>(IDLE_STATUS)
  const saveController = useRef<AbortController | null>(null)
  const { sources, index, isTruncated } = selection
  const source = sources[index]
  const remainingCount = field.maxCount - value.length

  const skipImage = (): void => {
    saveController.current?.abort()
    saveController.current = null
    setStatus(IDLE_STATUS)
    setSelection({ ...selection, index: index + 1 })
  }

  const uploadImage = async ({ file }: LocalImage, signal: AbortSignal): Promise<string> => {
    const onUploadProgress = (progress: number): void =>
      setStatus((current) => (current.isSaving ? { ...current, progress } : current))
    onUploadProgress(0)
    return (await api.uploadMedia({ query: { businessId }, file }, { signal, onUploadProgress })).key
  }

  const acceptImage = async (encode: () => Promise<LocalImage>): Promise<void> => {
    if (saveController.current) {
      return
    }
    saveController.current = new AbortController()
    const { signal } = saveController.current
    setStatus({ ...IDLE_STATUS, isSaving: true })
    let localImage: LocalImage | undefined
    try {
      localImage = await encode()
      const image = field.isUploadedDirectly ? await uploadImage(localImage, signal) : localImage
      if (!signal.aborted) {
        setValue([...value, image])
        skipImage()
      }
    } catch (error) {
      if (!signal.aborted) {
        saveController.current = null
        setStatus({ ...IDLE_STATUS, errorMessage: localImage ? describeError(error) : t('media.unreadable') })
      }
    }
  }

  return {
    label,
    ref,
    errorMessage:
      errorMessage ??
      (isTruncated && remainingCount === 0 ? t('media.truncated', { limit: field.maxCount }) : undefined),
    images: value.map((image, imageIndex) => ({
      key: typeof image === 'string' ? image : image.uri,
      image,
      label: t('media.photoNumber', { number: imageIndex + 1 }),
      remove: () => setValue(value.filter((candidate) => candidate !== image)),
    })),
    countLabel: t('media.position', { number: value.length, total: field.maxCount }),
    remainingCount,
    disabledReason: field.isUploadedDirectly ? offlineReason : null,
    addSources: (newSources) =>
      setSelection({
        sources: newSources.slice(0, remainingCount),
        index: 0,
        isTruncated: newSources.length > remainingCount,
      }),
    cropStep:
      source === undefined
        ? null
        : {
            ...status,
            key: index,
            source,
            title:
              sources.length > 1
                ? t('media.crop.numberedTitle', { number: index + 1, total: sources.length })
                : t('media.crop.title'),
            acceptImage,
            skipImage,
          },
  }
}
