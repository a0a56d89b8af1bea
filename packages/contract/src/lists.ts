import { LIMITS } from '@rentlark/domain'
import * as z from 'zod'
import { createTextSchema } from './fields'

export const DEFAULT_PAGE_SIZE = 30
export const MAX_SEARCH_LENGTH = 200

export interface Page<Row> {
  data: Row[]
  nextCursor: string | null
  /** Present with `includeTotal=true`. */
  totalCount?: number
}

export const createPageSchema = <Row>(rowSchema: z.ZodType<Row, Row>): z.ZodType<Page<Row>, Page<Row>> =>
  z.object({ data: z.array(rowSchema), nextCursor: z.string().nullable(), totalCount: z.number().optional() })

/** An optional boolean in a query string. */
export const flagSchema = z.union([z.boolean(), z.stringbool()]).optional()

/** The parameters that every list takes. */
export const listQuerySchema = z.object({
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
  cursor: createTextSchema(0, 2000).optional(),
  search: createTextSchema(0, MAX_SEARCH_LENGTH).optional(),
  includeTotal: flagSchema,
})

export type ListQuery = z.output<typeof listQuerySchema>

/** An optional filter of one or more comma-separated `values`, such as `status=confirmed,active`. */
export const createFilterSchema = <const Value extends string>(
  values: readonly Value[],
): z.ZodOptional<z.ZodType<Value[], string>> =>
  z
    .string()
    .describe(`One or more of these, separated by commas: ${values.join(', ')}`)
    .transform((text) => text.split(',') as Value[])
    .pipe(z.array(z.literal(values)))
    .optional()

/** A field name sorts in ascending order, and `-name` in descending order. */
export type SortOrder<Field extends string> = Field | `-${Field}`

export const createSortSchema = <const Field extends string>(
  fields: readonly Field[],
  defaultOrder: NoInfer<SortOrder<Field>>,
): z.ZodPrefault<z.ZodLiteral<SortOrder<Field>>> =>
  z.literal(fields.flatMap((field): SortOrder<Field>[] => [field, `-${field}`])).prefault(defaultOrder)
