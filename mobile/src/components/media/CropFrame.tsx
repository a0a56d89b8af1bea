import { PALETTES } from '@rentlark/app-core'
import { dragCrop, fitSize, type CropEdges, type Rectangle, type Size } from '@rentlark/app-core/media'
import { Image } from 'expo-image'
import { useRef, type ReactNode } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler'

/** The side of a corner's touch target. Half of it is the margin around the image. */
const HANDLE_SIZE = 64
const MARKER_SIZE = 22
const FRAME_COLOR = PALETTES.dark.text
const CORNERS = (['start', 'end'] as const).flatMap((y) => (['start', 'end'] as const).map((x) => ({ x, y })))

interface CropFrameProps {
  image: Size & { uri: string }
  stageSize: Size
  crop: Rectangle
  onChange: (crop: Rectangle) => void
}

/** An image with a crop that is resized at its corners and moved from inside. */
export const CropFrame = ({ image, stageSize, crop, onChange }: CropFrameProps): ReactNode => {
  const dragStartCrop = useRef(crop)
  const size = fitSize(image, { width: stageSize.width - HANDLE_SIZE, height: stageSize.height - HANDLE_SIZE })
  const area = {
    left: crop.x * size.width,
    top: crop.y * size.height,
    width: crop.width * size.width,
    height: crop.height * size.height,
  }

  const createDrag = (edges: Record<'x' | 'y', CropEdges>): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(() => {
        dragStartCrop.current = crop
      })
      .onUpdate(({ translationX, translationY }) =>
        onChange(
          dragCrop(dragStartCrop.current, edges, { x: translationX / size.width, y: translationY / size.height }),
        ),
      )

  const positionHandle = ({ x, y }: Record<'x' | 'y', CropEdges>): ViewStyle => ({
    left: area.left + (x === 'end' ? area.width : 0),
    top: area.top + (y === 'end' ? area.height : 0),
  })

  return (
    <View style={styles.container}>
      <View style={size}>
        <Image source={image.uri} alt="" style={[size, styles.dimmed]} />
        <View style={[styles.area, area]}>
          <Image source={image.uri} alt="" style={[size, styles.area, { left: -area.left, top: -area.top }]} />
        </View>
        <GestureDetector gesture={createDrag({ x: 'both', y: 'both' })}>
          <View style={[styles.area, styles.outline, area]} />
        </GestureDetector>
      </View>
      {CORNERS.map((corner) => (
        <GestureDetector key={corner.x + corner.y} gesture={createDrag(corner)}>
          <View testID={`crop-handle-${corner.x}-${corner.y}`} style={[styles.handle, positionHandle(corner)]}>
            <View style={styles.marker} />
          </View>
        </GestureDetector>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', padding: HANDLE_SIZE / 2 },
  dimmed: { opacity: 0.4 },
  area: { position: 'absolute', overflow: 'hidden' },
  outline: { borderWidth: 2, borderColor: FRAME_COLOR },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE,
    borderWidth: 2,
    borderColor: PALETTES.dark.header,
    backgroundColor: FRAME_COLOR,
  },
})
