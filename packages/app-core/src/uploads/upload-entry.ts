import type { EndpointInput, ErrorCode, ErrorDetails } from '@rentlark/contract'
import type { UploadFile } from '../api'

/** The endpoint that creates the record of each kind of entry. */
export const UPLOAD_ENDPOINTS = {
  agreement: 'createAgreement',
  document: 'createDocument',
  incident: 'createIncident',
  inspection: 'createInspection',
} as const

export type UploadKind = keyof typeof UPLOAD_ENDPOINTS

export type UploadBody<Kind extends UploadKind> = {
  [Name in UploadKind]: Omit<EndpointInput<(typeof UPLOAD_ENDPOINTS)[Name], 'body'>, 'imageKeys'>
}[Kind]

/** A JPEG on this device that is within the upload limits. */
export interface LocalImage {
  /** The source of a preview. */
  uri: string
  file: UploadFile
}

export const createLocalImage = (file: UploadFile): LocalImage => ({
  file,
  uri: 'uri' in file ? file.uri : URL.createObjectURL(file),
})

export interface UploadFailure {
  /** `image_missing` means that the device has lost an image's bytes. */
  code: ErrorCode | 'image_missing'
  details?: ErrorDetails
}

/** A record that has not reached the server. This is a stored format: see `STORAGE_VERSION`. */
export interface UploadEntry<Kind extends UploadKind = UploadKind> {
  /** A nanoid, which is also the record's idempotency key. */
  id: string
  kind: Kind
  businessId: string
  /** Names the record to the user. */
  label: string
  createdAt: number
  body: UploadBody<Kind>
  /** `mediaKey` is null until the image is uploaded. */
  images: { fileName: string; mediaKey: string | null }[]
  /** A refusal, after which the entry waits for the user. */
  failure: UploadFailure | null
}

export type UploadRequest<Kind extends UploadKind = UploadKind> = Pick<
  UploadEntry<Kind>,
  'kind' | 'businessId' | 'label' | 'body'
> & {
  images: LocalImage[]
  /** The refused entry that this request corrects. */
  replacedEntryId?: string
}
