import { expect, jest, test } from '@jest/globals'
import { shareAsync } from 'expo-sharing'
import { nativeDownloads } from '../src/device/downloads'

const mockFiles = new Map<string, Uint8Array>()

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((...segments: string[]) => ({
    uri: segments.join('/'),
    exists: true,
    delete: () => mockFiles.clear(),
  })),
  File: jest.fn((directory: { uri: string }, name: string) => {
    const uri = `${directory.uri}/${name}`
    return { uri, create: jest.fn(), write: (content: Uint8Array) => mockFiles.set(uri, content) }
  }),
}))

test('shares a download from the cache directory, and deletes it when the session ends', async () => {
  const uri = 'file:///cache/downloads/Invoice.pdf'

  await nativeDownloads.openDownload({
    url: '',
    mediaType: 'application/pdf',
    fileName: 'Invoice.pdf',
    loadContent: async () => Uint8Array.of(37, 80).buffer,
  })
  expect(mockFiles.get(uri)).toEqual(Uint8Array.of(37, 80))
  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/pdf', dialogTitle: 'Invoice.pdf' })

  await nativeDownloads.deleteDownloads?.()
  expect(mockFiles.size).toBe(0)
})
