import CloseIcon from '@mui/icons-material/Close'
import { Box, Button, FormHelperText, IconButton, Typography } from '@mui/material'
import { buildMediaPath, useTranslation, type Field } from '@rentlark/app-core'
import { useImageField, type ImageTile } from '@rentlark/app-core/media'
import { useId, useRef, useState, type DragEvent, type ReactNode, type Ref } from 'react'
import { Icon } from '../Icon'
import { CropDialog } from './CropDialog'

interface FileButtonProps {
  /** `camera` opens a phone's camera, and is hidden on a computer. */
  source: 'camera' | 'gallery'
  isDisabled: boolean
  ref?: Ref<HTMLButtonElement>
  onSelect: (files: File[]) => void
}

const FileButton = ({ source, isDisabled, ref, onSelect }: FileButtonProps): ReactNode => {
  const { t } = useTranslation()
  const inputRef = useRef<HTMLInputElement>(null)
  const isCamera = source === 'camera'
  return (
    <>
      <Button
        ref={ref}
        variant="outlined"
        disabled={isDisabled}
        startIcon={<Icon name={source} />}
        onClick={() => inputRef.current?.click()}
        sx={{
          display: isCamera ? 'none' : undefined,
          '@media (pointer: coarse)': { display: 'inline-flex', flexGrow: 1 },
        }}
      >
        {t(isCamera ? 'media.takePhoto' : 'media.choosePhotos')}
      </Button>
      <input
        ref={inputRef}
        hidden
        type="file"
        accept="image/*"
        multiple={!isCamera}
        capture={isCamera ? 'environment' : undefined}
        onChange={({ target }) => {
          onSelect([...(target.files ?? [])])
          // Otherwise choosing the same file again would raise no event.
          target.value = ''
        }}
      />
    </>
  )
}

const Tile = ({ tile: { image, label, remove } }: { tile: ImageTile }): ReactNode => {
  const { t } = useTranslation()
  return (
    <Box sx={{ position: 'relative' }}>
      <Box
        component="img"
        src={typeof image === 'string' ? buildMediaPath(image, 'thumbnail') : image.uri}
        alt={label}
        draggable={false}
        sx={{
          display: 'block',
          width: '100%',
          aspectRatio: 1,
          objectFit: 'contain',
          borderRadius: 1,
          bgcolor: 'background.variant',
        }}
      />
      <IconButton
        aria-label={t('common.removeNamed', { name: label })}
        onClick={remove}
        sx={{ position: 'absolute', top: -4, right: -4 }}
      >
        <CloseIcon sx={{ p: 0.5, borderRadius: '50%', bgcolor: 'header.background', color: 'header.text' }} />
      </IconButton>
    </Box>
  )
}

/** Photos from the camera, from chosen files or from dropped files. Each passes through the crop step. */
export const ImageField = ({ field }: { field: Field<'images'> }): ReactNode => {
  const { t } = useTranslation()
  const { label, errorMessage, ref, images, countLabel, remainingCount, disabledReason, addSources, cropStep } =
    useImageField<File>(field)
  const [isDragTarget, setIsDragTarget] = useState(false)
  const helperId = useId()
  const helperText = errorMessage ?? disabledReason ?? field.hint
  const isDisabled = Boolean(field.isDisabled || disabledReason)

  const handleDrag = (event: DragEvent): void => {
    // By default, the browser opens a dropped file.
    event.preventDefault()
    setIsDragTarget(event.type === 'dragover')
    if (event.type === 'drop' && !isDisabled) {
      addSources([...event.dataTransfer.files])
    }
  }

  return (
    <Box role="group" aria-label={label} aria-describedby={helperText && helperId}>
      <Box
        sx={{
          display: 'flex',
          justifyContent: 'space-between',
          gap: 2,
          mb: 1,
          typography: 'body2',
          color: 'text.secondary',
        }}
      >
        <span>{label}</span>
        <Box component="span" sx={{ whiteSpace: 'nowrap' }}>
          {countLabel}
        </Box>
      </Box>
      <Box
        onDragOver={handleDrag}
        onDragLeave={handleDrag}
        onDrop={handleDrag}
        sx={{
          display: 'grid',
          gap: 1,
          gridTemplateColumns: { xs: 'repeat(3, 1fr)', sm: 'repeat(auto-fill, minmax(110px, 1fr))' },
          p: 1,
          border: '1px dashed',
          borderRadius: 1,
          borderColor: errorMessage ? 'error.main' : 'outline',
          bgcolor: isDragTarget ? 'tones.accent.background' : undefined,
        }}
      >
        {images.map((tile) => (
          <Tile key={tile.key} tile={tile} />
        ))}
        {remainingCount > 0 && (
          <Box
            sx={{
              gridColumn: '1 / -1',
              display: 'flex',
              flexWrap: 'wrap',
              alignItems: 'center',
              justifyContent: 'center',
              gap: 1,
              py: 1.5,
              '@media (pointer: coarse)': { py: 0 },
            }}
          >
            <FileButton source="camera" isDisabled={isDisabled} onSelect={addSources} />
            <FileButton source="gallery" ref={ref} isDisabled={isDisabled} onSelect={addSources} />
            <Typography variant="body2" color="textSecondary" sx={{ '@media (pointer: coarse)': { display: 'none' } }}>
              {t('media.dropHint')}
            </Typography>
          </Box>
        )}
      </Box>
      {helperText && (
        <FormHelperText id={helperId} variant="outlined" error={errorMessage !== undefined}>
          {helperText}
        </FormHelperText>
      )}
      {cropStep && <CropDialog step={cropStep} />}
    </Box>
  )
}
