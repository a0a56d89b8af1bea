import { LIMITS, type DateRange } from '@rentlark/domain'
import { LANGUAGES } from '@rentlark/lang'
import * as z from 'zod'
import { describeIssue } from './field-issues'

// Schemas of request fields. Response schemas use plain zod types, so that a stored value is never refused on reading.

// With the u flag, the surrogate range matches unpaired surrogates only.
const UNPAIRED_SURROGATE = /[\ud800-\udfff]/u
// Direction marks and zero-width characters, which contact apps add to copied values.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g

const normalizePastedText = (text: string): string => text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim()

/** Trimmed text that PostgreSQL can store. */
export const createTextSchema = (minLength: number, maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => !text.includes('\0') && !UNPAIRED_SURROGATE.test(text),
      describeIssue('invalid', 'text must not contain NUL or an unpaired surrogate'),
    )

/** An optional field that null or an empty string clears. */
export const createClearableSchema = (
  schema: z.ZodType<string, string>,
): z.ZodOptional<z.ZodType<string | null, string | null>> =>
  z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(schema.nullable())
    .optional()

export const idSchema = z.guid().toLowerCase()

export const nameSchema = createTextSchema(1, 200)

export const notesSchema = createTextSchema(0, 5000)

export const reasonSchema = createTextSchema(1, 1000)

export const reasonBodySchema = z.object({ reason: reasonSchema })

export const languageSchema = z.enum(LANGUAGES)

export const emailSchema = z
  .string()
  .overwrite(normalizePastedText)
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u }))

export const phoneSchema = z
  .string()
  .overwrite(normalizePastedText)
  .max(40)
  .refine(
    (phone) => /^\(?\+?[\d ()./\u2010-\u2015-]+$/.test(phone) && phone.replace(/\D/g, '').length >= 3,
    describeIssue('invalid_phone', 'phone must have at least 3 digits, with only separators and a leading +'),
  )

/** A sign-in or invite code as typed: case, spaces and hyphens are ignored. */
export const typedCodeSchema = createTextSchema(1, 100).overwrite((code) =>
  normalizePastedText(code)
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase(),
)

export const dateSchema = z.iso
  .date({ abort: true })
  .refine(
    (date) => date >= LIMITS.minDate && date <= LIMITS.maxDate,
    describeIssue('invalid_date', `date must be from ${LIMITS.minDate} to ${LIMITS.maxDate}`),
  )

/** A time of day as `HH:MM`. */
export const timeSchema = z.iso.time({ precision: -1 })

/** Epoch milliseconds. */
export const instantSchema = z
  .int()
  .refine(
    (instant) => instant >= Date.parse(LIMITS.minDate) && instant <= Date.parse(LIMITS.maxDate),
    describeIssue('invalid_date', `instant must be from ${LIMITS.minDate} to ${LIMITS.maxDate}`),
  )

/** Minor units. */
export const amountSchema = z
  .number()
  .refine(
    (amount) => amount <= LIMITS.amount,
    describeIssue('amount_too_large', `amount must be at most ${LIMITS.amount} minor units`, { limit: LIMITS.amount }),
  )
  .int()
  .min(0)

export const positiveAmountSchema = amountSchema.refine(
  (amount) => amount > 0,
  describeIssue('not_positive', 'amount must be greater than 0'),
)

export const quantitySchema = z.int().min(1).max(LIMITS.quantity)

/** A check that no two elements of an array have the same key. */
export const createUniqueCheck = <Element>(
  getKey: (element: Element) => unknown = (element) => element,
): z.core.$ZodCheck<Element[]> =>
  z.refine<Element[]>(
    (elements) => new Set(elements.map(getKey)).size === elements.length,
    describeIssue('duplicate', 'array must not contain duplicates'),
  )

export const createImageKeysSchema = (minCount: number, maxCount: number): z.ZodArray<typeof idSchema> =>
  z.array(idSchema).min(minCount).max(maxCount).check(createUniqueCheck())

/** A check that `end` is not before `start`, where both are present. */
export const dateOrderCheck = z.refine<Partial<DateRange>>(
  ({ start, end }) => !start || !end || end >= start,
  describeIssue('end_before_start', 'end must not be before start', { path: 'end' }),
)
