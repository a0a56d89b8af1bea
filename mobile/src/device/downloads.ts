import type { DownloadHandler } from '@rentlark/app-core'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

const locateDirectory = (): Directory => new Directory(Paths.cache, 'downloads')

/** Saves a file in the cache directory, and opens the share sheet, from which it is viewed, printed, saved or sent. */
export const nativeDownloads: DownloadHandler = {
  openDownload: async ({ fileName, mediaType, loadContent }) => {
    const content = new Uint8Array(await loadContent())
    const file = new File(locateDirectory(), fileName)
    file.create({ intermediates: true, overwrite: true })
    file.write(content)
    await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: fileName })
  },
  deleteDownloads: async () => {
    const directory = locateDirectory()
    if (directory.exists) {
      directory.delete()
    }
  },
}
