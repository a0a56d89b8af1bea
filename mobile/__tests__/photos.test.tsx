import { expect, jest, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen } from '@testing-library/react-native'
import { Camera } from 'expo-camera'
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker'
import type * as React from 'react'
import { Linking } from 'react-native'
import { encodeImage, flattenImage } from '../src/device/image-encoding'
import { nativeImageStore } from '../src/device/image-store'
import { pressButton } from './support/press-button'
import { createToken, renderApp, SERVER_URL } from './support/render-app'
import { createScriptedApi } from './support/scripted-api'

/** Two pixels: transparent black, and opaque red. */
const TRANSPARENT_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAABCAYAAAD0In+KAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEUlEQVQImWNgYGBg+M/A8B8ABQQB/9Wdh1IAAAAASUVORK5CYII='
const OPAQUE_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADUlEQVQImWNgYGD4DwABBAEAfbLI3wAAAABJRU5ErkJggg=='
const SAVED_IMAGE = { uri: 'file:///cache/encoded.jpg', width: 2000, height: 1500, base64: OPAQUE_PNG }

const mockFileUris = new Set<string>()
const mockPaths = { document: 'file:///documents' }
const mockImage = {
  width: 4000,
  height: 3000,
  saveAsync: jest.fn(async (_options: object) => SAVED_IMAGE),
  release: jest.fn(),
}
const mockContext = {
  rotate: jest.fn().mockReturnThis(),
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => mockImage,
  release: jest.fn(),
}

jest.mock('expo-file-system', () => ({
  get Paths() {
    return mockPaths
  },
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn((...segments: string[]) => {
    const uri = segments.join('/')
    return {
      uri,
      exists: mockFileUris.has(uri),
      copy: async (destination: { uri: string }) => void mockFileUris.add(destination.uri),
      delete: () => mockFileUris.delete(uri),
    }
  }),
}))
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockContext },
}))
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///cache/picked.heic' }] })),
}))
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual<typeof React>('react')
  return {
    Camera: {
      requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
      requestMicrophonePermissionsAsync: jest.fn(),
    },
    CameraView: ({ ref, onCameraReady }: { ref: React.Ref<object>; onCameraReady: () => void }) => {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///cache/captured.jpg' }) }))
      useEffect(() => onCameraReady(), [])
      return null
    },
  }
})

const openIncidentForm = (handlers?: Parameters<typeof createScriptedApi>[0]) =>
  renderApp({
    createApi: () => createScriptedApi(handlers),
    token: createToken(),
    route: {
      name: 'newIncident',
      businessId: 'business-1',
      query: { bookingId: '00000000-0000-4000-8000-000000000001' },
    },
  })

test('uploads a camera photo from its copy in the document directory, and then deletes the copy', async () => {
  const uploadMedia = jest.fn((_input: object) => ({ key: 'key-1' }))
  await openIncidentForm({ uploadMedia, createIncident: () => ({ id: 'incident-1' }) })

  await pressButton('Take photo')
  await pressButton('Shutter')
  await pressButton('Use photo')
  await screen.findByText('1 of 8')
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'Dent in the rear door')
  await pressButton('Send report')

  await screen.findByText('Incident report sent')
  expect(uploadMedia.mock.calls.flat()).toMatchObject([
    { file: { uri: expect.stringMatching(/^file:\/\/\/documents\/uploads\/[\w-]{21}-0\.jpg$/), type: 'image/jpeg' } },
  ])
  expect(mockFileUris.size).toBe(0)
  expect(Camera.requestMicrophonePermissionsAsync).not.toHaveBeenCalled()
})

test('offers the gallery when the camera is denied, and system settings when the gallery is denied too', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false } as never)
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValueOnce({ granted: false } as never)
  jest.mocked(Linking.openSettings).mockResolvedValueOnce()
  await openIncidentForm()

  await pressButton('Take photo')
  await screen.findByText('Camera access is off')
  await pressButton('Choose from gallery')
  await screen.findByText('Photo access is off')
  expect(launchImageLibraryAsync).not.toHaveBeenCalled()
  await pressButton('Open settings')
  await pressButton('Choose from gallery')

  await screen.findByRole('button', { name: 'Use photo', disabled: false })
  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: 8,
  })
})

test('rotates, crops, limits a picture to 2000 px, and releases the native bitmaps', async () => {
  const image = await encodeImage('file:///cache/picked.heic', {
    rotationDegrees: 90,
    crop: { x: 0.25, y: 0.5, width: 0.75, height: 0.5 },
  })

  expect(mockContext.rotate).toHaveBeenCalledWith(90)
  expect(mockContext.crop).toHaveBeenCalledWith({ originX: 1000, originY: 1500, width: 3000, height: 1500 })
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 2000, height: 1000 })
  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 })
  expect(image.file).toEqual({ uri: 'file:///cache/encoded.jpg', name: 'photo.jpg', type: 'image/jpeg' })
  expect([mockImage.release.mock.calls.length, mockContext.release.mock.calls.length]).toEqual([2, 1])
})

test('puts a transparent picture on white, and leaves an opaque one unchanged', async () => {
  const transparentImage = { ...SAVED_IMAGE, base64: TRANSPARENT_PNG }
  mockImage.saveAsync.mockResolvedValueOnce(transparentImage).mockResolvedValueOnce(transparentImage)

  const [prefix, base64] = (await flattenImage('file:///cache/logo.png')).split(',')

  expect(prefix).toBe('data:image/bmp;base64')
  expect([...Buffer.from(base64!, 'base64').subarray(54)]).toEqual([255, 255, 255, 0, 0, 255, 0, 0])
  expect(await flattenImage('file:///cache/screenshot.png')).toBe('file:///cache/screenshot.png')
})

test('tells the user about an unreadable upload queue, and keeps it stored', async () => {
  const storageKey = `rentlark:uploads:${SERVER_URL}:user-1`
  await AsyncStorage.setItem(storageKey, '{"version":1,"entr')
  await renderApp({ createApi: () => createScriptedApi(), token: createToken() })

  await pressButton('1 upload could not be sent')

  expect(await screen.findByText('Unreadable upload')).toBeOnTheScreen()
  expect(await AsyncStorage.getItem(storageKey)).toBe('{"version":1,"entr')
})

test('finds a stored image after an update has moved the document directory', async () => {
  const documentPath = jest.replaceProperty(mockPaths, 'document', 'file:///moved')
  mockFileUris.add('file:///moved/uploads/entry-0.jpg')

  expect(await nativeImageStore.readImage('entry-0.jpg')).toMatchObject({ uri: 'file:///moved/uploads/entry-0.jpg' })
  await nativeImageStore.deleteImage('entry-0.jpg')
  expect(await nativeImageStore.readImage('entry-0.jpg')).toBeNull()
  documentPath.restore()
})
