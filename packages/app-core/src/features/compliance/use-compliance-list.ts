import type { ComplianceRow, Route } from '@rentlark/contract'
import { COMPLIANCE_STATES, countDays, EXPIRY_WARNING_DAY_COUNT, type IsoDate } from '@rentlark/domain'
import { compact, useBusiness, useList, useTranslation, type Action, type Badge, type ListModel } from '../..'
import { listDocumentTypeOptions, useDocumentPresenter } from '../documents'

const getClientRoute = ({ clientId }: ComplianceRow): Route => ({ name: 'client', clientId })

export const useComplianceList = (): ListModel<ComplianceRow> => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const { describeExpiry, getBadge, getTypeName, getUploadAction } = useDocumentPresenter()

  const listBadges = ({ state, pendingDocumentId }: ComplianceRow): Badge[] =>
    compact([getBadge(state), pendingDocumentId && getBadge('pending')])

  const describeDistance = (expiry: IsoDate): string => {
    const dayCount = countDays(business.today, expiry)
    return dayCount === 0
      ? t('compliance.today')
      : t(dayCount > 0 ? 'compliance.daysLeft' : 'compliance.daysAgo', { count: Math.abs(dayCount) })
  }

  return useList('listCompliance', {
    title: t('navigation.compliance'),
    icon: 'compliance',
    emptyHint: t('compliance.emptyHint', { count: EXPIRY_WARNING_DAY_COUNT }),
    actions: [{ label: t('compliance.allDocuments'), icon: 'documents', route: { name: 'documents' } }],
    filters: [
      {
        name: 'state',
        type: 'multiple',
        label: t('common.status'),
        options: COMPLIANCE_STATES.map((state) => ({ value: state, label: getBadge(state).label })),
      },
      {
        name: 'documentType',
        type: 'single',
        label: t('documents.type'),
        options: listDocumentTypeOptions(t, business.requiredDocTypes),
      },
    ],
    columns: [
      {
        key: 'client',
        label: t('common.client'),
        getCell: (row) => ({ text: row.clientName, route: getClientRoute(row) }),
      },
      {
        key: 'documentType',
        label: t('documents.document'),
        getCell: ({ documentType }) => ({ text: getTypeName(documentType) }),
      },
      {
        key: 'expiry',
        label: t('documents.expiry'),
        getCell: ({ expiry }) =>
          expiry ? { text: formatter.formatDate(expiry), secondaryText: describeDistance(expiry) } : {},
      },
      { key: 'state', label: t('common.status'), getCell: (row) => ({ badges: listBadges(row) }) },
    ],
    getSummary: (row) => ({
      key: `${row.clientId}:${row.documentType}`,
      title: row.clientName,
      lines: [compact([getTypeName(row.documentType), row.expiry && describeExpiry(row.expiry)]).join(' · ')],
      badges: listBadges(row),
      route: getClientRoute(row),
    }),
    getRowActions: ({ clientId, documentType, state, pendingDocumentId }) =>
      compact<Action>([
        pendingDocumentId && {
          label: t('documents.review.open'),
          icon: 'approve',
          route: { name: 'document', documentId: pendingDocumentId },
        },
        getUploadAction(state, { clientId, type: documentType }),
      ]),
  })
}
