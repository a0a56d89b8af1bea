import { describeAuditEvent, type AuditContent, type EndpointInput } from '@rentlark/contract'
import { useMemo } from 'react'
import { useFormatter, usePagedQuery, useTranslation, type PagedQueryModel } from '../..'

export interface AuditEntry extends AuditContent {
  key: string
  time: string
}

/** Reads audit events as sentences. In a record's history, the record itself is no link. */
export const useAuditEntries = (listQuery: EndpointInput<'listAuditEvents', 'query'>): PagedQueryModel<AuditEntry> => {
  const { t, translateValue } = useTranslation()
  const formatter = useFormatter()
  const query = usePagedQuery('listAuditEvents', listQuery)
  const { recordId } = listQuery

  const data = useMemo(
    () =>
      query.data?.map((event): AuditEntry => {
        const { sentence, changes } = describeAuditEvent(event, { t, translateValue, formatter })
        return {
          key: String(event.id),
          time: formatter.formatDateTime(event.at),
          sentence: sentence.map((part) =>
            recordId && Object.values(part.route ?? {}).includes(recordId) ? { ...part, route: undefined } : part,
          ),
          changes,
        }
      }),
    [formatter, query.data, recordId, t, translateValue],
  )
  return { ...query, data }
}
