/** Finds the messages of one language. The results still hold their placeholders. */
export interface Catalog {
  /** `count` selects the form of a plural message. */
  getMessage: (key: string, count: number) => string
  /** Returns the messages under the key path `scope`. */
  getScope: (scope: string) => Record<string, unknown> | undefined
}

export interface CatalogSource {
  language: string
  messages: object
  /** Returns the names of the plural forms that fit `count`, the best first. */
  listPluralForms: (count: number) => string[]
}
