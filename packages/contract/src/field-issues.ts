import type * as z from 'zod'

/** Why a field is invalid. The apps translate these codes. */
export const FIELD_ISSUE_CODES = [
  'amount_too_large',
  'below_reserved',
  'duplicate',
  'end_before_start',
  'in_future',
  'in_past',
  'invalid',
  'invalid_date',
  'invalid_email',
  'invalid_number',
  'invalid_phone',
  'monthly_only',
  'not_integer',
  'not_positive',
  'range_too_long',
  'read_only',
  'required',
  'season_overlap',
  'too_few',
  'too_large',
  'too_long',
  'too_many',
  'too_short',
  'too_small',
  'wrong_length',
] as const

export type FieldIssueCode = (typeof FIELD_ISSUE_CODES)[number]

export interface FieldIssue {
  /** Dot-separated, such as `items.0.qty`. */
  path: string
  code: FieldIssueCode
  /** Technical. */
  message: string
  limit?: number
}

interface IssueOptions {
  error: string
  path?: string[]
  params: Pick<FieldIssue, 'code' | 'limit'>
}

/** Returns the options of a zod refinement that reports `code`. */
export const describeIssue = (
  code: FieldIssueCode,
  message: string,
  { path, limit }: { path?: string; limit?: number } = {},
): IssueOptions => ({ error: message, path: path ? [path] : undefined, params: { code, limit } })

const classifyIssue = (issue: z.core.$ZodIssue): Pick<FieldIssue, 'code' | 'limit'> => {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { code: 'required' }
  }
  switch (issue.code) {
    case 'too_small': {
      const codes: Record<string, FieldIssueCode> = { string: 'too_short', array: 'too_few' }
      return { code: issue.exact ? 'wrong_length' : (codes[issue.origin] ?? 'too_small'), limit: Number(issue.minimum) }
    }
    case 'too_big': {
      const codes: Record<string, FieldIssueCode> = { string: 'too_long', array: 'too_many' }
      return { code: issue.exact ? 'wrong_length' : (codes[issue.origin] ?? 'too_large'), limit: Number(issue.maximum) }
    }
    case 'invalid_type': {
      const codes: Record<string, FieldIssueCode> = { int: 'not_integer', number: 'invalid_number' }
      return { code: codes[issue.expected] ?? 'invalid' }
    }
    case 'invalid_format': {
      const codes: Record<string, FieldIssueCode> = { email: 'invalid_email', date: 'invalid_date' }
      return { code: codes[issue.format] ?? 'invalid' }
    }
    case 'custom':
      return { code: 'invalid', ...issue.params }
    default:
      return { code: 'invalid' }
  }
}

export type ValidationResult<Output> = { data: Output; issues?: undefined } | { data?: undefined; issues: FieldIssue[] }

/** Validates `input` for the server and for forms alike. Reports the first issue of each field. */
export const validateInput = <Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): ValidationResult<z.output<Schema>> => {
  const result = schema.safeParse(input, { reportInput: true })
  if (result.success) {
    return { data: result.data }
  }
  const issuesByPath = new Map<string, FieldIssue>()
  for (const issue of result.error.issues) {
    const path = issue.path.join('.')
    if (!issuesByPath.has(path)) {
      issuesByPath.set(path, { path, ...classifyIssue(issue), message: issue.message })
    }
  }
  return { issues: [...issuesByPath.values()] }
}
