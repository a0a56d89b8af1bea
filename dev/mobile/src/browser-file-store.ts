import type { ImageStore } from '@rentlark/app-core'
import { createHttpApi, type ApiOptions, type RentalApi, type UploadFile } from '@rentlark/app-core/api'
import { del, get, set } from 'idb-keyval'

const readBlob = async (file: UploadFile): Promise<Blob> => ('uri' in file ? (await fetch(file.uri)).blob() : file)

/** Stands in for expo-file-system. */
export const browserImageStore: ImageStore = {
  saveImage: async (fileName, file) => set(fileName, await readBlob(file)),
  readImage: async (fileName) => (await get<Blob>(fileName)) ?? null,
  deleteImage: (fileName) => del(fileName),
}

/** The real API client, except that it reads a `{ uri }` upload, which React Native's networking does on a device. */
export const createBrowserApi = (options: ApiOptions): RentalApi => {
  const api = createHttpApi(options)
  return {
    ...api,
    uploadMedia: async (input, requestOptions) =>
      api.uploadMedia({ ...input, file: await readBlob(input.file) }, requestOptions),
  }
}
