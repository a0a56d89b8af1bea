import { compact, useTranslation, type Action, type Notice } from '@rentlark/app-core'
import { Camera } from 'expo-camera'
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker'
import { useState } from 'react'
import { Linking } from 'react-native'

type Problem = 'cameraDenied' | 'cameraFailed' | 'galleryDenied' | 'galleryFailed'

export interface CameraHandlers {
  onCapture: (uri: string) => void
  onFailure: () => void
  onClose: () => void
}

interface PhotoSources {
  /** Empty while `notice` offers the ways to proceed. */
  actions: Action[]
  notice: Notice | null
  /** Set while the camera is open. */
  camera: CameraHandlers | null
}

/** The camera and the gallery, with their permissions. Calls `onSelect` with the URIs of at most `maxCount` pictures. */
export const usePhotoSources = (maxCount: number, onSelect: (uris: string[]) => void): PhotoSources => {
  const { t } = useTranslation()
  const [status, setStatus] = useState<Problem | 'cameraOpen' | 'idle'>('idle')

  const openCamera = async (): Promise<void> => {
    const { granted } = await Camera.requestCameraPermissionsAsync()
    setStatus(granted ? 'cameraOpen' : 'cameraDenied')
  }

  const openGallery = async (): Promise<void> => {
    if (!(await requestMediaLibraryPermissionsAsync()).granted) {
      setStatus('galleryDenied')
      return
    }
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    })
    setStatus('idle')
    onSelect(assets?.map(({ uri }) => uri) ?? [])
  }

  const cameraAction: Action = {
    label: t('media.takePhoto'),
    icon: 'camera',
    perform: () => openCamera().catch(() => setStatus('cameraFailed')),
    isAvailableOffline: true,
  }
  const galleryAction: Action = {
    label: t('media.chooseFromGallery'),
    icon: 'gallery',
    perform: () => openGallery().catch(() => setStatus('galleryFailed')),
    isAvailableOffline: true,
  }
  const settingsAction: Action = {
    label: t('media.openSettings'),
    icon: 'settings',
    perform: () => Linking.openSettings().then(() => setStatus('idle')),
    isAvailableOffline: true,
  }
  const camera: CameraHandlers = {
    onCapture: (uri) => {
      setStatus('idle')
      onSelect([uri])
    },
    onFailure: () => setStatus('cameraFailed'),
    onClose: () => setStatus('idle'),
  }

  if (status === 'idle' || status === 'cameraOpen') {
    return { actions: [cameraAction, galleryAction], notice: null, camera: status === 'cameraOpen' ? camera : null }
  }
  const notice: Notice = {
    tone: 'warning',
    title: t(`media.problems.${status}.title`),
    lines: [t(`media.problems.${status}.message`)],
    actions: compact([
      status !== 'galleryDenied' && galleryAction,
      status.endsWith('Denied') && settingsAction,
      status !== 'cameraDenied' && cameraAction,
    ]),
  }
  return { actions: [], notice, camera: null }
}
