import type { ClientDocument } from '@rentlark/contract'
import { DOCUMENT_STATUSES } from '@rentlark/domain'
import {
  compact,
  createClientColumn,
  useApiQuery,
  useBusiness,
  useList,
  useNavigation,
  useTranslation,
  type ListColumn,
  type ListModel,
  type Notice,
} from '../..'
import { CLIENT_SOURCE } from '../clients'
import { listDocumentTypeOptions } from './document-types'
import { useDocumentPresenter } from './use-document-presenter'
import { useEligibilityNotice } from './use-eligibility-notice'

export interface DocumentListModel extends ListModel<ClientDocument> {
  /** Tells a client what they still have to provide. */
  notice: Notice | null
}

export const useDocumentList = (): DocumentListModel => {
  const { t } = useTranslation()
  const { business, formatter, isManager, membership } = useBusiness()
  const { clientId } = useNavigation().query
  const { getSummary, getTypeName, getUploadRoute } = useDocumentPresenter()
  const ownMembership = useApiQuery('getMembership', isManager ? null : { membershipId: membership.id }).data

  const list = useList('listDocuments', {
    title: t('navigation.documents'),
    icon: 'documents',
    emptyHint: t(`documents.emptyHint.${membership.role}`),
    actions: [
      { label: t('documents.upload'), icon: 'upload', variant: 'primary', route: getUploadRoute({ clientId }) },
    ],
    filters: compact([
      {
        name: 'status',
        type: 'multiple',
        label: t('common.status'),
        options: DOCUMENT_STATUSES.map((status) => ({ value: status, label: t(`documents.states.${status}`) })),
      },
      {
        name: 'type',
        type: 'single',
        label: t('documents.type'),
        options: listDocumentTypeOptions(t, business.requiredDocTypes),
      },
      isManager && { name: 'clientId', type: 'picker', label: t('common.client'), source: CLIENT_SOURCE },
    ]),
    defaultSort: '-createdAt',
    columns: compact<ListColumn<ClientDocument>>([
      {
        key: 'type',
        label: t('documents.document'),
        getCell: (document) => ({
          text: getTypeName(document.type),
          secondaryText: document.reason,
          route: getSummary(document).route,
        }),
      },
      isManager && createClientColumn(t),
      {
        key: 'expiry',
        label: t('documents.expiry'),
        getCell: ({ expiry }) =>
          expiry ? { text: formatter.formatDate(expiry) } : { secondaryText: t('documents.noExpiry') },
      },
      {
        key: 'createdAt',
        label: t('documents.uploadedAt'),
        isSortable: true,
        getCell: ({ createdAt }) => ({ text: formatter.formatDateTime(createdAt) }),
      },
      {
        key: 'status',
        label: t('common.status'),
        getCell: (document) => ({ badges: getSummary(document).badges }),
      },
    ]),
    getSummary: (document) => {
      const summary = getSummary(document)
      const details = [summary.title, ...(summary.lines ?? [])].join(' · ')
      return isManager ? { ...summary, title: document.clientName, lines: [details] } : summary
    },
  })
  return { ...list, notice: useEligibilityNotice(ownMembership?.eligibility, membership.id) }
}
