import { I18n } from 'i18n-js'
import type { Catalog, CatalogSource } from './catalog'

export const createCatalog = ({ language, messages, listPluralForms }: CatalogSource): Catalog => {
  const i18n = new I18n({ [language]: { ...messages } }, { locale: language })
  i18n.pluralization.register(language, (_, count) => listPluralForms(count))
  // The default interpolation makes one pass per placeholder, and so would expand placeholders inside a user's text.
  i18n.interpolate = (_, message) => message
  return {
    getMessage: (key, count) => i18n.t(key, { count }),
    getScope: (scope) => i18n.get(scope),
  }
}
