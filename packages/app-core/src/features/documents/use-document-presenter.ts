import { getDocumentTypeName, type ClientDocument, type Route } from '@rentlark/contract'
import { getDocumentValidity, type IsoDate } from '@rentlark/domain'
import { useBusiness, useTranslation, type Badge, type RecordSummary, type Tone } from '../..'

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

export interface DocumentPresenter {
  getTypeName: (type: string) => string
  getState: (document: ClientDocument) => DocumentState
  getBadge: (state: DocumentState) => Badge
  describeExpiry: (expiry: IsoDate | null) => string
  getSummary: (document: ClientDocument) => RecordSummary
  getUploadRoute: (presets: { clientId?: string; type?: string }) => Route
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

  const describeExpiry = (expiry: IsoDate | null): string => {
    if (expiry === null) {
      return t('documents.noExpiry')
    }
    const isExpired = getDocumentValidity(expiry, business.today) === 'expired'
    return t(isExpired ? 'documents.expiredOn' : 'documents.validUntil', { date: formatter.formatDate(expiry) })
  }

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
    getUploadRoute: ({ clientId, type }) => ({
      name: 'newDocument',
      query: { clientId: isManager ? clientId : undefined, type },
    }),
  }
}
