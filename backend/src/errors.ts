import { ApiError, type FieldIssue, type FieldIssueCode } from '@rentlark/contract'

const MAX_REPORTED_ISSUE_COUNT = 100

export const createValidationError = (allIssues: FieldIssue[]): ApiError => {
  const issues = allIssues.slice(0, MAX_REPORTED_ISSUE_COUNT)
  return new ApiError(
    'validation_failed',
    issues.map(({ path, message }) => `${path || 'body'}: ${message}`).join('; '),
    { issues },
  )
}

/** A 422 that a form shows beside the field `path`. */
export const createFieldError = (path: string, code: FieldIssueCode, message: string, limit?: number): ApiError =>
  createValidationError([{ path, code, message, limit }])

export const createSizeError = (limit: number): ApiError =>
  new ApiError('payload_too_large', `request body exceeds the limit of ${limit} bytes`, { limit })

/** Returns the first of `rows`, or throws 404. `description` names the record, such as "itemId 7f3c…". */
export const requireRow = <Row>([row]: Row[], description: string): Row => {
  if (row === undefined) {
    throw new ApiError('not_found', `${description} was not found`)
  }
  return row
}

/** Returns the row of a statement that always returns one, such as an insert or an aggregate. */
export const getSingleRow = <Row>([row]: Row[]): Row => {
  if (row === undefined) {
    throw new Error('statement returned no row')
  }
  return row
}
