import { getDocumentTypeName, type ClientDocument, type Route } from '@rentlark/contract'
import { getDocumentValidity, type IsoDate } from '@rentlark/domain'
import {
  useBusiness,
  useTranslation,
  type Action,
  type Badge,
  type Confirmation,
  type RecordSummary,
  type Tone,
} from '../..'

const STATE_TONES = {
  missing: 'neutral',
  pending: 'info',
  approved: 'success',
  rejected: 'danger',
  expiring: 'warning',
  expired: 'danger',
} satisfies Record<string, Tone>

/** What a chip says of a document, or of a required type that has none. */
export type DocumentState = keyof typeof STATE_TONES

const UPLOAD_LABEL_KEYS = {
  missing: 'documents.uploadSubmit',
  rejected: 'documents.uploadAgain',
  approved: 'documents.renew',
  expiring: 'documents.renew',
  expired: 'documents.renew',
} as const

interface UploadPresets {
  clientId?: string
  type?: string
}

export interface DocumentPresenter {
  getTypeName: (type: string) => string
  getState: (document: ClientDocument) => DocumentState
  getBadge: (state: DocumentState) => Badge
  describeExpiry: (expiry: IsoDate | null) => string
  getSummary: (document: ClientDocument) => RecordSummary
  getUploadRoute: (presets: UploadPresets) => Route
  getUploadAction: (state: keyof typeof UPLOAD_LABEL_KEYS, presets: UploadPresets) => Action
  /** Returns the question to ask before a typed `expiry` in the past is saved. */
  getExpiryConfirmation: (expiry: string | null | undefined) => Confirmation | null
}

export const useDocumentPresenter = (): DocumentPresenter => {
  const { t } = useTranslation()
  const { business, formatter, isManager } = useBusiness()

  const getTypeName = (type: string): string => getDocumentTypeName(t, type)
  const getBadge = (state: DocumentState): Badge => ({
    label: t(`documents.states.${state}`),
    tone: STATE_TONES[state],
  })

  const getState = ({ status, expiry }: ClientDocument): DocumentState => {
    const validity = getDocumentValidity(expiry, business.today)
    return status === 'approved' && validity !== 'valid' ? validity : status
  }

  const isExpired = (expiry: IsoDate): boolean => getDocumentValidity(expiry, business.today) === 'expired'

  const describeExpiry = (expiry: IsoDate | null): string => {
    if (expiry === null) {
      return t('documents.noExpiry')
    }
    return t(isExpired(expiry) ? 'documents.expiredOn' : 'documents.validUntil', { date: formatter.formatDate(expiry) })
  }

  const getUploadRoute = ({ clientId, type }: UploadPresets): Route => ({
    name: 'newDocument',
    query: { clientId: isManager ? clientId : undefined, type },
  })

  return {
    getTypeName,
    getState,
    getBadge,
    describeExpiry,
    getSummary: (document) => ({
      key: document.id,
      title: getTypeName(document.type),
      lines: [document.reason ?? describeExpiry(document.expiry)],
      badges: [getBadge(getState(document))],
      route: { name: 'document', documentId: document.id },
    }),
    getUploadRoute,
    getUploadAction: (state, presets) => ({
      label: t(UPLOAD_LABEL_KEYS[state]),
      icon: 'upload',
      route: getUploadRoute(presets),
    }),
    getExpiryConfirmation: (expiry) =>
      expiry && isExpired(expiry)
        ? {
            title: t('documents.alreadyExpired.title'),
            message: t('documents.alreadyExpired.message'),
            confirmLabel: t('documents.alreadyExpired.confirm'),
          }
        : null,
  }
}
