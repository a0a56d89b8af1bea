import * as z from 'zod'
import { UPLOAD_ENDPOINTS, type UploadEntry } from './upload-entry'

/** Entries outlive releases. Raise this when `UploadEntry` changes incompatibly, and convert in `parseQueue`. */
const STORAGE_VERSION = 1

export interface StoredQueue {
  entries: UploadEntry[]
  /** What is corrupt, or comes from a later release. It stays stored until the user discards it. */
  unreadableEntries: unknown[]
}

const queueSchema = z.object({ version: z.number(), entries: z.array(z.unknown()).optional() })

const entrySchema = z.object({
  id: z.string(),
  kind: z.enum(Object.keys(UPLOAD_ENDPOINTS)),
  businessId: z.string(),
  label: z.string(),
  createdAt: z.number(),
  body: z.object({}),
  images: z.array(z.object({ fileName: z.string(), mediaKey: z.string().nullable() })),
  failure: z.object({ code: z.string() }).nullable(),
})

const isReadableEntry = (entry: unknown): entry is UploadEntry => entrySchema.safeParse(entry).success

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

/** `isReadOnly` means that a later release stored `text`, which a tab that runs this one must not rewrite. */
export const parseQueue = (text: string | null): StoredQueue & { isReadOnly: boolean } => {
  const { version = STORAGE_VERSION, entries } = queueSchema.safeParse(parseJson(text ?? '')).data ?? {}
  const isReadOnly = version > STORAGE_VERSION
  if (!entries || isReadOnly) {
    return { entries: [], unreadableEntries: text ? [text] : [], isReadOnly }
  }
  return {
    entries: entries.filter(isReadableEntry),
    unreadableEntries: entries.filter((entry) => !isReadableEntry(entry)),
    isReadOnly,
  }
}

/** Returns null for an empty queue. */
export const serializeQueue = ({ entries, unreadableEntries }: StoredQueue): string | null =>
  entries.length + unreadableEntries.length > 0
    ? JSON.stringify({ version: STORAGE_VERSION, entries: [...unreadableEntries, ...entries] })
    : null

export const formatUnreadableEntry = (entry: unknown): string =>
  typeof entry === 'string' ? entry : JSON.stringify(entry, null, 2)

export const createImageFileName = (entryId: string, index: number): string => `${entryId}-${index}.jpg`

/** Finds the results of `createImageFileName` in `text`, which may be corrupt. */
export const listImageFileNames = (text: string | null): string[] => text?.match(/[\w-]{21}-\d+\.jpg/g) ?? []
