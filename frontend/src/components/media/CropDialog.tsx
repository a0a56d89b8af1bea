import RotateRightIcon from '@mui/icons-material/RotateRight'
import {
  Box,
  Button,
  CircularProgress,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  IconButton,
  LinearProgress,
  Typography,
} from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import { FULL_CROP, INITIAL_EDIT, rotateEdit, type CropStep, type Rectangle } from '@rentlark/app-core/media'
import { useCallback, useEffect, useState, type ReactNode } from 'react'
import { ReactCrop } from 'react-image-crop'
import 'react-image-crop/dist/ReactCrop.css'
import { useIsNarrow } from '@/hooks/use-is-narrow'
import { decodeImage, drawImage, encodeImage } from '@/media/image-rendering'
import { NoticeView } from '../NoticeView'

const MIN_CROP_PIXELS = 48

const STAGE_STYLE = {
  '--rc-drag-handle-bg-colour': 'var(--mui-palette-header-text)',
  display: 'grid',
  placeItems: 'center',
  flex: 1,
  minHeight: 200,
  p: 2.5,
  borderRadius: 1,
  bgcolor: 'header.background',
  '& .ReactCrop__drag-handle': { border: 2, borderColor: 'header.background', borderRadius: '50%' },
  '& canvas': { display: 'block', maxWidth: '100%', maxHeight: 'max(140px, 100dvh - 320px)' },
}

const scaleRectangle = ({ x, y, width, height }: Rectangle, factor: number): Rectangle => ({
  x: x * factor,
  y: y * factor,
  width: width * factor,
  height: height * factor,
})

/** Returns undefined while `file` decodes, and null if it is not an image. */
const useDecodedImage = (file: File): HTMLImageElement | null | undefined => {
  const [image, setImage] = useState<HTMLImageElement | null>()
  useEffect(() => {
    decodeImage(file).then(setImage, () => setImage(null))
  }, [file])
  return image
}

const CropEditor = ({ step }: { step: CropStep<File> }): ReactNode => {
  const { t } = useTranslation()
  const image = useDecodedImage(step.source)
  const [edit, setEdit] = useState(INITIAL_EDIT)
  const { rotationDegrees } = edit
  const errorMessage = image === null ? t('media.unreadable') : step.errorMessage
  const handleLabels = Object.keys(ReactCrop.defaultProps.ariaLabels).map((name) => [name, t('media.crop.handle')])

  const drawPreview = useCallback(
    (canvas: HTMLCanvasElement | null) => {
      if (canvas && image) {
        drawImage(canvas, image, { rotationDegrees, crop: FULL_CROP })
      }
    },
    [image, rotationDegrees],
  )

  return (
    <>
      <DialogContent sx={{ display: 'flex', flexDirection: 'column', gap: 1.5, px: 2, pb: 0 }}>
        {image !== null && (
          <>
            <Box sx={STAGE_STYLE}>
              {image ? (
                <ReactCrop
                  crop={{ unit: '%', ...scaleRectangle(edit.crop, 100) }}
                  keepSelection
                  minWidth={MIN_CROP_PIXELS}
                  minHeight={MIN_CROP_PIXELS}
                  disabled={step.isSaving}
                  ariaLabels={{ ...Object.fromEntries(handleLabels), cropArea: t('media.crop.area') }}
                  onChange={(_pixelCrop, percentCrop) =>
                    setEdit({ rotationDegrees, crop: scaleRectangle(percentCrop, 0.01) })
                  }
                >
                  <canvas ref={drawPreview} />
                </ReactCrop>
              ) : (
                <CircularProgress aria-label={t('common.loading')} />
              )}
            </Box>
            <Typography variant="body2" color="textSecondary">
              {t('media.crop.hint')}
            </Typography>
          </>
        )}
        {step.progress !== null && (
          <LinearProgress variant="determinate" value={step.progress * 100} aria-label={t('media.crop.uploading')} />
        )}
        {errorMessage && <NoticeView notice={{ tone: 'danger', title: step.source.name, lines: [errorMessage] }} />}
      </DialogContent>
      <DialogActions sx={{ p: 2 }}>
        <IconButton
          aria-label={t('media.crop.rotate')}
          disabled={!image || step.isSaving}
          onClick={() => setEdit(rotateEdit)}
          sx={{ mr: 'auto' }}
        >
          <RotateRightIcon />
        </IconButton>
        <Button variant="outlined" onClick={step.skipImage}>
          {t('common.cancel')}
        </Button>
        <Button
          variant="contained"
          disabled={!image}
          loading={step.isSaving}
          onClick={() => image && step.acceptImage(() => encodeImage(image, edit))}
        >
          {t('media.crop.accept')}
        </Button>
      </DialogActions>
    </>
  )
}

export const CropDialog = ({ step }: { step: CropStep<File> }): ReactNode => (
  // A drag that ends outside the dialog counts as a click on the backdrop.
  <Dialog
    open
    fullWidth
    maxWidth="md"
    fullScreen={useIsNarrow()}
    onClose={(_event, reason) => reason === 'escapeKeyDown' && step.skipImage()}
  >
    <DialogTitle sx={{ px: 2 }}>{step.title}</DialogTitle>
    <CropEditor key={step.key} step={step} />
  </Dialog>
)
