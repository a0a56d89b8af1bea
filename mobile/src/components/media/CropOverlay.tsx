import { useTranslation } from '@rentlark/app-core'
import { FULL_CROP, INITIAL_EDIT, rotateEdit, type CropStep, type Size } from '@rentlark/app-core/media'
import { useEffect, useState, type ReactNode } from 'react'
import { encodeImage, flattenImage } from '../../device/image-encoding'
import { Button, ButtonRow } from '../Button'
import { Caption } from '../Caption'
import { LoadingState } from '../EmptyState'
import { NoticeView } from '../NoticeView'
import { UploadProgress } from '../uploads/UploadProgress'
import { CropFrame } from './CropFrame'
import { MediaOverlay } from './MediaOverlay'

type Preview = (Size & { uri: string }) | null

/** Returns the whole picture at `rotationDegrees`: undefined while it renders, and null if it is unreadable. */
const usePreview = (opaqueUri: Promise<string>, rotationDegrees: number): Preview | undefined => {
  const [previews, setPreviews] = useState<Record<number, Preview>>({})
  useEffect(() => {
    const storePreview = (preview: Preview): void =>
      setPreviews((current) => ({ [rotationDegrees]: preview, ...current }))
    opaqueUri
      .then((uri) => encodeImage(uri, { rotationDegrees, crop: FULL_CROP }))
      .then(storePreview, () => storePreview(null))
  }, [opaqueUri, rotationDegrees])
  return previews[rotationDegrees]
}

export const CropOverlay = ({ step }: { step: CropStep<string> }): ReactNode => {
  const { t } = useTranslation()
  const [edit, setEdit] = useState(INITIAL_EDIT)
  const [opaqueUri] = useState(() => flattenImage(step.source))
  const preview = usePreview(opaqueUri, edit.rotationDegrees)
  const errorMessage = preview === null ? t('media.unreadable') : step.errorMessage

  const footer = (
    <>
      {errorMessage ? (
        <NoticeView notice={{ tone: 'danger', title: errorMessage }} />
      ) : (
        <Caption isCentered>{t('media.crop.hint')}</Caption>
      )}
      <UploadProgress label={t('media.crop.uploading')} fraction={step.progress} />
      <ButtonRow>
        <Button
          label={t('media.crop.rotate')}
          icon="rotate-right"
          isDisabled={!preview || step.isSaving}
          onPress={() => setEdit(rotateEdit)}
        />
        <Button
          label={t('media.crop.accept')}
          variant="primary"
          isDisabled={!preview}
          isPending={step.isSaving}
          onPress={() => step.acceptImage(async () => encodeImage(await opaqueUri, edit))}
        />
      </ButtonRow>
    </>
  )

  return (
    <MediaOverlay title={step.title} footer={footer} onClose={step.skipImage}>
      {(stageSize) =>
        preview === undefined ? (
          <LoadingState />
        ) : (
          preview && (
            <CropFrame
              image={preview}
              stageSize={stageSize}
              crop={edit.crop}
              onChange={(crop) => setEdit({ ...edit, crop })}
            />
          )
        )
      }
    </MediaOverlay>
  )
}
