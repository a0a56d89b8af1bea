import type { ImageStore } from '@rentlark/app-core'
import { Directory, File, Paths } from 'expo-file-system'

const DIRECTORY_NAME = 'uploads'

/** Resolved on each use, because iOS moves the document directory when the app is updated. */
const locateFile = (fileName: string): File => new File(Paths.document, DIRECTORY_NAME, fileName)

/** Copies images out of the cache directory, which the system empties when it needs space. */
export const nativeImageStore: ImageStore = {
  saveImage: async (fileName, file) => {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true })
    await new File((file as { uri: string }).uri).copy(locateFile(fileName))
  },
  readImage: async (fileName) => {
    const file = locateFile(fileName)
    return file.exists ? { uri: file.uri, name: fileName, type: 'image/jpeg' } : null
  },
  deleteImage: async (fileName) => {
    const file = locateFile(fileName)
    if (file.exists) {
      file.delete()
    }
  },
}
