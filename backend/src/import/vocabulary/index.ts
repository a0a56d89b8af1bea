import { getImportFieldLabel, type ImportField, type ImportResource } from '@rentlark/contract'
import { CURRENCY_CODES } from '@rentlark/domain'
import { LANGUAGES, loadTranslator, type Language } from '@rentlark/lang'
import { de } from './de'
import { en } from './en'
import { es } from './es'
import { fr } from './fr'
import { it } from './it'
import { ja } from './ja'
import { pt } from './pt'
import type { Synonyms } from './synonyms'
import { zh } from './zh'

/** A language without an entry is still recognized by its labels. */
const SYNONYMS: Synonyms[] = Object.values({ en, de, fr, es, pt, it, zh, ja } satisfies Partial<
  Record<Language, Synonyms>
>)

/** Removes case, accents, spaces and punctuation. "ä" and its spelling "ae" give the same result. */
export const normalizeName = (name: string): string =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replace(/[^\p{L}\p{N}%]/gu, '')
    .replace(/([aou])e/g, '$1')

const splitNames = (names: string | undefined): string[] => names?.split(',').map(normalizeName) ?? []

const HEADER_NOTES = new Set([
  ...SYNONYMS.flatMap(({ headerNotes }) => splitNames(headerNotes)),
  ...CURRENCY_CODES.map(normalizeName),
  '',
])

export const SURNAME_HEADERS = SYNONYMS.flatMap(({ surnameHeaders }) => splitNames(surnameHeaders))

export const AMBIGUOUS_NAME_HEADERS = SYNONYMS.flatMap(({ ambiguousNameHeaders }) => splitNames(ambiguousNameHeaders))

/** Also removes a unit or a note, as in "Daily rate (EUR)" and "Tagespreis in €". */
export const normalizeHeader = (header: string): string =>
  normalizeName(
    header.replace(
      /(?:[([](?:in )?([^()[\]]*)[)\]]| (?:in )?([A-Z]{3}|\p{Sc}))$/u,
      (suffix, note?: string, unit?: string) => (HEADER_NOTES.has(normalizeName(note ?? unit ?? '')) ? '' : suffix),
    ),
  )

const listMonthNames = (month: number): string[] => [
  ...LANGUAGES.flatMap((language) => {
    const name = normalizeName(new Date(2000, month - 1).toLocaleString(language, { month: 'long' }))
    return [name, name.slice(0, 3), name.slice(0, 4)]
  }),
  ...SYNONYMS.flatMap(({ months }) => splitNames(months[month])),
]

const MONTH_ENTRIES = Array.from({ length: 12 }, (_, index) => index + 1).flatMap((month) =>
  listMonthNames(month).map((name) => [name, month] as const),
)

/** The month number of each normalized name and abbreviation, except one that fits two months, as French "jui" does. */
export const MONTH_NUMBERS = new Map(
  MONTH_ENTRIES.filter(
    ([name, month]) => !MONTH_ENTRIES.some(([otherName, otherMonth]) => otherName === name && otherMonth !== month),
  ),
)

export interface Vocabulary {
  /** Returns the normalized headers that mean `field`, the best match first. */
  listHeaders: (field: ImportField) => string[]
  /** Returns the values of a choice by their normalized names. */
  getChoiceValues: (field: ImportField) => Map<string, string>
}

export const loadVocabulary = async (resource: ImportResource): Promise<Vocabulary> => {
  const translators = await Promise.all(LANGUAGES.map((language) => loadTranslator(language)))
  return {
    listHeaders: (field) => [
      ...[
        field.key,
        ...translators.map((translator) => getImportFieldLabel(translator, field)),
        field.attributeKey ?? field.key,
      ].map(normalizeName),
      ...SYNONYMS.flatMap(({ headers }) =>
        splitNames(headers[resource][field.key]).map((name, rank) => ({ name, rank })),
      )
        .sort((first, second) => first.rank - second.rank)
        .map(({ name }) => name),
    ],
    getChoiceValues: ({ choices }) =>
      new Map(
        choices?.values.flatMap((value) =>
          [
            ...[value, ...translators.map(({ translateValue }) => translateValue(choices.scope, value))].map(
              normalizeName,
            ),
            ...SYNONYMS.flatMap(({ values }) => splitNames(values[value])),
          ].map((name) => [name, value] as const),
        ),
      ),
  }
}
