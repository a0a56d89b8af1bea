import AsyncStorage from '@react-native-async-storage/async-storage'
import type { KeyValueStorage } from '@rentlark/app-core'

// Android cannot read an AsyncStorage row above 2 MB, and one UTF-16 code unit takes at most 3 bytes in UTF-8.
const CHUNK_LENGTH = 500_000
const LOW_SURROGATE = /[\udc00-\udfff]/

const getChunkKey = (key: string, index: number): string => (index === 0 ? key : `${key}#${index}`)

/** The last chunk, and only the last, is shorter than `CHUNK_LENGTH`. No chunk ends inside a surrogate pair. */
const splitIntoChunks = (value: string): string[] => {
  if (value.length < CHUNK_LENGTH) {
    return [value]
  }
  const length = CHUNK_LENGTH + (LOW_SURROGATE.test(value.charAt(CHUNK_LENGTH)) ? 1 : 0)
  return [value.slice(0, length), ...splitIntoChunks(value.slice(length))]
}

const readChunks = async (key: string, index: number): Promise<string | null> => {
  const chunk = await AsyncStorage.getItem(getChunkKey(key, index))
  return chunk === null || chunk.length < CHUNK_LENGTH ? chunk : chunk + ((await readChunks(key, index + 1)) ?? '')
}

const removeChunks = async (key: string, firstIndex: number): Promise<void> => {
  const storedKeys = new Set(await AsyncStorage.getAllKeys())
  const chunkKeys = []
  for (let index = firstIndex; storedKeys.has(getChunkKey(key, index)); index++) {
    chunkKeys.push(getChunkKey(key, index))
  }
  if (chunkKeys.length > 0) {
    await AsyncStorage.multiRemove(chunkKeys)
  }
}

let lastOperation: Promise<unknown> = Promise.resolve()

/** Runs operations in order, so that a read never joins chunks of two writes. */
const runExclusively = <Result>(operation: () => Promise<Result>): Promise<Result> => {
  const result = lastOperation.then(operation)
  lastOperation = result.catch(() => undefined)
  return result
}

/** AsyncStorage for values of any length. */
export const storage: KeyValueStorage = {
  getItem: (key) => runExclusively(() => readChunks(key, 0)),
  setItem: (key, value) =>
    runExclusively(async () => {
      const chunks = splitIntoChunks(value)
      await AsyncStorage.multiSet(chunks.map((chunk, index) => [getChunkKey(key, index), chunk]))
      await removeChunks(key, chunks.length)
    }),
  removeItem: (key) => runExclusively(() => removeChunks(key, 0)),
}
