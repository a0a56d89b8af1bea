import { ApiError, type ErrorDetails } from '@rentlark/contract'
import { useState } from 'react'
import type { FormModel, Notice } from '../..'
import type { ConflictFixes } from './use-conflict-notices'
import { getRefusalObstacles, useObstacleNotices } from './use-obstacle-notices'

/** A form that reserves items. */
export interface ReservationFormModel extends FormModel {
  notices: Notice[]
}

type SubmittedForm = FormModel & { values: object; submitError: unknown }

/** Returns a form's last refusal, until its values change or, with `isClientEligible`, its client becomes eligible. */
export const useCurrentRefusal = (
  { values, submitError, errorMessage }: SubmittedForm,
  isClientEligible = false,
): { details?: ErrorDetails; errorMessage: string | null } => {
  const current = { submitError, isClientEligible, valuesText: submitError ? JSON.stringify(values) : '' }
  const [refused, setRefused] = useState(current)
  if (refused.submitError !== submitError) {
    setRefused(current)
  }
  if (!(submitError instanceof ApiError)) {
    return { errorMessage }
  }
  const isOutdated =
    refused.valuesText !== current.valuesText ||
    (isClientEligible && !refused.isClientEligible && submitError.code === 'client_not_eligible')
  return isOutdated ? { errorMessage: null } : { details: submitError.details, errorMessage }
}

/** Explains a refused reservation in notices, which replace the form's general error message. */
export const useRefusalNotices = (
  form: SubmittedForm,
  fixes: ConflictFixes,
): Pick<ReservationFormModel, 'notices' | 'errorMessage'> => {
  const { details, errorMessage } = useCurrentRefusal(form)
  const notices = useObstacleNotices(getRefusalObstacles(details), undefined, fixes)
  return { notices, errorMessage: notices.length > 0 ? null : errorMessage }
}
