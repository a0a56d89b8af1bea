import { I18n } from 'i18n-js'
import { LANGUAGE_DEFINITIONS, type Language, type MessageSet, type SourceMessages } from './languages'

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`
}[keyof Node & string]

export type TranslationKey = KeyPath<SourceMessages>

/** Values for a message's `{{placeholders}}`. `count` also selects the plural form. */
export type TranslationParams = Record<string, string | number | undefined>

export type Translate = (key: TranslationKey, params?: TranslationParams) => string

export interface Translator {
  language: Language
  t: Translate
  /** Returns the message `scope.value` if there is one, and otherwise `value`, which is then a user's own text. */
  translateValue: (scope: string, value: string) => string
}

const createTranslator = async (language: Language, messageSet: MessageSet): Promise<Translator> => {
  const { messageLoaders, selectPluralCategory } = LANGUAGE_DEFINITIONS[language]
  const messages = await messageLoaders[messageSet]()
  const i18n = new I18n({ [language]: { ...messages } }, { locale: language })
  i18n.pluralization.register(language, (_, count) => [
    ...(count === 0 ? ['zero'] : []),
    selectPluralCategory(count),
    'other',
  ])
  // The default interpolation makes one pass per placeholder, and so would expand placeholders inside a user's text.
  i18n.interpolate = (_, message, params) =>
    message.replace(/{{(\w+)}}/g, (_match, name: string) => String(params[name] ?? ''))
  return {
    language,
    t: (key, params) => i18n.t(key, params),
    translateValue: (scope, value) => {
      const message: unknown = i18n.get(scope)?.[value]
      return typeof message === 'string' ? message : value
    },
  }
}

const translators = new Map<string, Translator>()

export const loadTranslator = async (language: Language, messageSet: MessageSet = 'all'): Promise<Translator> => {
  const key = `${language}:${messageSet}`
  const translator = translators.get(key) ?? (await createTranslator(language, messageSet))
  translators.set(key, translator)
  return translator
}
