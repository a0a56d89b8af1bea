import type { ApiOptions, BusinessApi, PaymentGateway, RentalApi, UploadFile } from '../api'

/** Persistent text storage: IndexedDB on the web, AsyncStorage on the phone. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

/** Holds the session token that `serverUrl` issued. */
export interface TokenStore {
  /** Returns null if there is no token or it has expired. */
  readToken: () => Promise<string | null>
  writeToken: (token: string) => Promise<void>
  deleteToken: () => Promise<void>
}

/** Holds the bytes of queued images: IndexedDB on the web, the file system on the phone. */
export interface ImageStore {
  saveImage: (fileName: string, file: UploadFile) => Promise<void>
  /** Returns null if there is no such image. */
  readImage: (fileName: string) => Promise<UploadFile | null>
  deleteImage: (fileName: string) => Promise<void>
}

/** Coordinates the browser tabs that share one storage. */
export interface TabCoordinator {
  runExclusively: <Result>(lockName: string, run: () => Promise<Result>) => Promise<Result>
  notifyOtherTabs: () => void
  /** Returns the unsubscribe function. */
  subscribeToOtherTabs: (listener: () => void) => () => void
}

export interface DownloadRequest {
  /** Holds no credential, so only a browser with the session cookie can open it. */
  url: string
  mediaType: string
  fileName: string
  /** Requests the file with the session's credential. */
  loadContent: () => Promise<ArrayBuffer>
}

export interface DownloadHandler {
  openDownload: (request: DownloadRequest) => Promise<void>
  /** Deletes the copies that the app keeps, if it keeps any. Called when the session ends. */
  deleteDownloads?: () => Promise<void>
}

export interface Toast {
  message: string
  tone: 'success' | 'danger'
}

/** What the web app and the phone app each implement for the shared code. */
export interface Platform {
  /** The server's origin. */
  serverUrl: string
  /** Differs between releases. A query cache that another release stored is discarded. */
  buildId: string
  /** BCP 47 tags in order of preference. */
  deviceLocales: readonly string[]
  storage: KeyValueStorage
  imageStore: ImageStore
  downloads: DownloadHandler
  /** Null on the phone, where the app runs once. */
  tabs: TabCoordinator | null
  /** Null on the web, where the session is an HttpOnly cookie. */
  tokenStore: TokenStore | null
  createApi: (options: ApiOptions) => RentalApi
  createPaymentGateway: (api: BusinessApi) => PaymentGateway
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribeToNetwork: (listener: (isConnected: boolean) => void) => () => void
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribeToFocus: (listener: (isFocused: boolean) => void) => () => void
  showToast: (toast: Toast) => void
  copyText: (text: string) => Promise<void>
  /** Opens the share sheet. Null where there is none. */
  shareText: ((text: string) => Promise<void>) | null
}
