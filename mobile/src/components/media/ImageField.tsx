import { useTranslation, type Field } from '@rentlark/app-core'
import { useImageField, type ImageTile } from '@rentlark/app-core/media'
import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Text } from 'react-native-paper'
import { createStylesHook, RADIUS, TOUCH_TARGET, usePalette } from '../../config/theme'
import { usePhotoSources } from '../../device/use-photo-sources'
import { ActionButton } from '../ActionButton'
import { ButtonRow } from '../Button'
import { Caption } from '../Caption'
import { FieldFrame } from '../fields/FieldFrame'
import { Icon } from '../Icon'
import { MediaImage } from '../MediaImage'
import { NoticeView } from '../NoticeView'
import { CameraOverlay } from './CameraOverlay'
import { CropOverlay } from './CropOverlay'
import { ImageGrid } from './ImageGrid'

const Tile = ({ tile: { image, label, remove } }: { tile: ImageTile }): ReactNode => {
  const { t } = useTranslation()
  const { onHeader } = usePalette()
  const styles = useStyles()
  return (
    <View>
      {typeof image === 'string' ? (
        <MediaImage imageKey={image} alt={label} fit="contain" />
      ) : (
        <Image source={image.uri} alt={label} accessible contentFit="contain" style={styles.image} />
      )}
      <Pressable
        role="button"
        aria-label={t('common.removeNamed', { name: label })}
        style={({ pressed }) => [styles.removeButton, pressed && styles.pressed]}
        onPress={remove}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color={onHeader} />
        </View>
      </Pressable>
    </View>
  )
}

/** Photos from the camera or the gallery. Each passes through the crop step. */
export const ImageField = ({ field }: { field: Field<'images'> }): ReactNode => {
  const { label, errorMessage, ref, images, countLabel, remainingCount, disabledReason, addSources, cropStep } =
    useImageField<string>(field)
  const { actions, notice, camera } = usePhotoSources(remainingCount, addSources)
  const styles = useStyles()
  return (
    <FieldFrame hint={disabledReason ?? field.hint} errorMessage={errorMessage} focusRef={ref}>
      <View style={styles.heading}>
        <Text variant="titleSmall" style={styles.label}>
          {label}
        </Text>
        <Caption>{countLabel}</Caption>
      </View>
      <View style={styles.content}>
        <ImageGrid columnCount={4}>
          {images.map((tile) => (
            <Tile key={tile.key} tile={tile} />
          ))}
        </ImageGrid>
        <NoticeView notice={notice} />
        {remainingCount > 0 && !notice && (
          <ButtonRow>
            {actions.map((action) => (
              <ActionButton key={action.label} action={{ ...action, disabledReason }} isReasonHidden />
            ))}
          </ButtonRow>
        )}
      </View>
      {camera && <CameraOverlay {...camera} />}
      {cropStep && <CropOverlay key={cropStep.key} step={cropStep} />}
    </FieldFrame>
  )
}

const useStyles = createStylesHook((palette) => ({
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  label: { flex: 1 },
  content: { gap: 8 },
  image: { width: '100%', aspectRatio: 1, borderRadius: RADIUS, backgroundColor: palette.surfaceVariant },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: 4,
  },
  removeIcon: { padding: 4, borderRadius: 12, backgroundColor: palette.header },
  pressed: { opacity: 0.6 },
}))
