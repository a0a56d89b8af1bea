import type { Membership } from '@rentlark/contract'
import { useState } from 'react'
import { compact, useApiQuery, useBusiness, useTranslation, type Action, type DetailRow, type QueryModel } from '../..'

export interface AcceptedTermsModel {
  title: string
  rows: DetailRow[]
  /** Shows or hides the accepted text. */
  actions: Action[]
  /** Null while the text is hidden. */
  textQuery: QueryModel<string> | null
}

export const useAcceptedTerms = ({ id, termsVersion, termsAcceptedAt }: Membership): AcceptedTermsModel => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const [isExpanded, setIsExpanded] = useState(false)
  const query = useApiQuery('getAcceptedTerms', isExpanded ? { membershipId: id } : null)
  const text = query.data && (query.data.text || t('onboarding.defaultTerms', { businessName: business.name }))
  const hasAccepted = termsVersion !== null && termsAcceptedAt !== null

  return {
    title: t('clients.terms.title'),
    rows: compact<DetailRow>([
      termsVersion !== business.termsVersion && {
        label: t('clients.terms.version', { version: business.termsVersion }),
        secondaryText: t('clients.terms.notAccepted'),
      },
      hasAccepted && {
        label: t('clients.terms.version', { version: termsVersion }),
        text: t('clients.terms.accepted', { date: formatter.formatDateTime(termsAcceptedAt) }),
      },
    ]),
    actions: compact([
      hasAccepted && {
        label: t(isExpanded ? 'clients.terms.hide' : 'clients.terms.show'),
        perform: () => setIsExpanded(!isExpanded),
        isAvailableOffline: true,
      },
    ]),
    textQuery: isExpanded ? { ...query, data: text } : null,
  }
}
