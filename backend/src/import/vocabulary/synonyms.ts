import type { ImportResource } from '@rentlark/contract'

/** Comma-separated names, the most specific first. Case, accents, spaces and punctuation do not count. */
type NameLists = Record<string, string>

/** What files in one language call the fields and their values, beside the labels in packages/lang. */
export interface Synonyms {
  headers: Record<ImportResource, NameLists>
  /** The headers of a column that is joined with the first name. */
  surnameHeaders?: string
  /** Headers that mean the first name in a file with a surname column, and otherwise the whole name. */
  ambiguousNameHeaders?: string
  values: NameLists
  /** Words that can follow a header in brackets without changing its meaning. */
  headerNotes: string
  /** By month number: abbreviations other than the first letters of the name. */
  months: Record<number, string>
}
