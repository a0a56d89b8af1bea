import { ApiError, type FieldIssue } from '@rentlark/contract'
import { useMemo } from 'react'
import { NetworkError } from '../api'
import { useOptionalBusiness } from '../session/business-context'
import { StorageError } from '../uploads/upload-storage'
import { useTranslation } from './use-translation'

export interface ErrorMessages {
  /** Returns the user's message for any thrown value. */
  describeError: (error: unknown) => string
  describeFieldIssue: (issue: Pick<FieldIssue, 'code' | 'limit'>) => string
}

export const useErrorMessages = (): ErrorMessages => {
  const { t, locale } = useTranslation()
  const formatAmount = useOptionalBusiness()?.formatter.formatAmount

  return useMemo(() => {
    const describeFieldIssue: ErrorMessages['describeFieldIssue'] = ({ code, limit = 0 }) =>
      t(`validation.${code}`, {
        limit: code === 'amount_too_large' ? formatAmount?.(limit) : limit.toLocaleString(locale),
      })

    const describeError = (error: unknown): string => {
      if (error instanceof StorageError) {
        return t('uploads.storageFailed')
      }
      if (!(error instanceof ApiError)) {
        return t(error instanceof NetworkError ? 'errors.network' : 'errors.codes.internal_error')
      }
      const {
        reason,
        issues,
        email,
        businessName,
        balance = 0,
        limit = 0,
        retryAfterSeconds = 60,
      } = error.details ?? {}
      const message = t(reason ? `errors.reasons.${reason}` : `errors.codes.${error.code}`, {
        email,
        businessName,
        limit,
        balance: formatAmount?.(balance),
        megabytes: Math.ceil(limit / 2 ** 20),
        minutes: Math.ceil(retryAfterSeconds / 60),
      })
      return issues?.[0] && !reason
        ? [message, describeFieldIssue(issues[0])].join(t('common.separators.sentence'))
        : message
    }

    return { describeError, describeFieldIssue }
  }, [formatAmount, locale, t])
}
