import { ApiError } from '@rentlark/contract'
import type { FormModel, Notice } from '../..'
import type { ConflictFixes } from './use-conflict-notices'
import { getRefusalObstacles, useObstacleNotices } from './use-obstacle-notices'

/** A form that reserves items. */
export interface ReservationFormModel extends FormModel {
  notices: Notice[]
}

/** Explains a refused reservation in notices, which replace the form's general error message. */
export const useRefusalNotices = (
  { submitError, errorMessage }: FormModel & { submitError: unknown },
  fixes: ConflictFixes,
): Pick<ReservationFormModel, 'notices' | 'errorMessage'> => {
  const details = submitError instanceof ApiError ? submitError.details : undefined
  const notices = useObstacleNotices(getRefusalObstacles(details), undefined, fixes)
  return { notices, errorMessage: notices.length > 0 ? null : errorMessage }
}
