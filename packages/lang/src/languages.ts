import * as pluralRules from 'make-plural'
import type * as en from './en'

/** The forms of a message by CLDR plural category. `other` also stands for each category that is left out. */
export interface PluralMessage {
  zero?: string
  one?: string
  other: string
}

type MessageTree<Node> = {
  [Key in keyof Node]: Node[Key] extends string
    ? string
    : Node[Key] extends { one: string; other: string }
      ? PluralMessage
      : MessageTree<Node[Key]>
}

/** English defines the keys that every language has. */
export type SourceMessages = typeof en

type Messages = MessageTree<SourceMessages>

/** `signIn` has only the namespaces of the web app's signed-out pages. */
export type MessageSet = 'all' | 'signIn'

interface LanguageDefinition {
  /** The language's own name. */
  name: string
  /** From make-plural, because Hermes has no `Intl.PluralRules`. */
  selectPluralCategory: (count: number) => string
  /** Dynamic imports, so that the web app downloads only the active language. */
  messageLoaders: { all: () => Promise<Messages>; signIn: () => Promise<Partial<Messages>> }
}

export const LANGUAGE_DEFINITIONS = {
  en: {
    name: 'English',
    selectPluralCategory: pluralRules.en,
    messageLoaders: { all: () => import('./en'), signIn: () => import('./en/sign-in-messages') },
  },
  de: {
    name: 'Deutsch',
    selectPluralCategory: pluralRules.de,
    messageLoaders: { all: () => import('./de'), signIn: () => import('./de/sign-in-messages') },
  },
  fr: {
    name: 'Français',
    selectPluralCategory: pluralRules.fr,
    messageLoaders: { all: () => import('./fr'), signIn: () => import('./fr/sign-in-messages') },
  },
  es: {
    name: 'Español',
    selectPluralCategory: pluralRules.es,
    messageLoaders: { all: () => import('./es'), signIn: () => import('./es/sign-in-messages') },
  },
  pt: {
    name: 'Português',
    selectPluralCategory: pluralRules.pt,
    messageLoaders: { all: () => import('./pt'), signIn: () => import('./pt/sign-in-messages') },
  },
  it: {
    name: 'Italiano',
    selectPluralCategory: pluralRules.it,
    messageLoaders: { all: () => import('./it'), signIn: () => import('./it/sign-in-messages') },
  },
  zh: {
    name: '中文',
    selectPluralCategory: pluralRules.zh,
    messageLoaders: { all: () => import('./zh'), signIn: () => import('./zh/sign-in-messages') },
  },
  ja: {
    name: '日本語',
    selectPluralCategory: pluralRules.ja,
    messageLoaders: { all: () => import('./ja'), signIn: () => import('./ja/sign-in-messages') },
  },
} satisfies Record<string, LanguageDefinition>

export type Language = keyof typeof LANGUAGE_DEFINITIONS

export const LANGUAGES = Object.keys(LANGUAGE_DEFINITIONS) as [Language, ...Language[]]

export const DEFAULT_LANGUAGE: Language = 'en'

const findLanguage = (locale: string): Language | undefined =>
  LANGUAGES.find((language) => language === locale.split('-')[0])

/** Returns the first supported language of `locales`, which are BCP 47 tags in order of preference. */
export const selectLanguage = (locales: readonly string[]): Language =>
  locales.map(findLanguage).find(Boolean) ?? DEFAULT_LANGUAGE

/** Returns the regional variant of `language` among `locales`, such as `en-GB`, for dates and numbers. */
export const selectLocale = (language: Language, locales: readonly string[]): string =>
  locales.find((locale) => findLanguage(locale) === language && /^[a-z]+(-[a-z\d]+)*$/i.test(locale)) ?? language
