import type { ImageStore } from '@rentlark/app-core'
import { createStore, del, get, set } from 'idb-keyval'

const store = createStore('rentlark-uploads', 'images')

/** Stores bytes, because Safari's private windows refuse a Blob in IndexedDB. */
export const imageStore: ImageStore = {
  saveImage: async (fileName, file) => set(fileName, await (file as Blob).arrayBuffer(), store),
  readImage: async (fileName) => {
    const bytes = await get<ArrayBuffer>(fileName, store)
    return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null
  },
  deleteImage: (fileName) => del(fileName, store),
}
