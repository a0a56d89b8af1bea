import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import type { Language } from '@rentlark/lang'
import { create as parseFont, type Font } from 'fontkit'

const FONT_MODULES = {
  regular: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  semibold: '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  japanese: '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
  chinese: '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  korean: '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
  // Noto Sans Arabic shares one glyph between letters that differ by dots, so that copied text would be misspelled.
  arabic: '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf',
  hebrew: '@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf',
  thai: '@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf',
}

type FontName = keyof typeof FONT_MODULES

/** Consecutive characters that one font covers. */
export interface TextRun {
  text: string
  fontName: FontName
}

/** The scripts that have a font of their own. The primary fonts have Latin, Greek, Cyrillic and Devanagari. */
const SCRIPT_FONTS: [RegExp, FontName][] = [
  [/\p{Script_Extensions=Arabic}/u, 'arabic'],
  [/\p{Script=Hebrew}/u, 'hebrew'],
  [/\p{Script=Hangul}/u, 'korean'],
  [/[\p{Script=Thai}฿]/u, 'thai'],
]

const REPLACEMENT_CHARACTER = '\uFFFD'

const loadedFonts: Partial<Record<FontName, Font>> = {}

/** Parses a font on its first use. Documents share it, because parsing costs more than rendering an invoice. */
export const loadFont = (name: FontName): Font =>
  (loadedFonts[name] ??= parseFont(readFileSync(createRequire(import.meta.url).resolve(FONT_MODULES[name]))) as Font)

const listFallbackFonts = (character: string, language: Language | undefined): FontName[] => {
  const scriptFont = SCRIPT_FONTS.find(([pattern]) => pattern.test(character))?.[1]
  if (scriptFont) {
    return [scriptFont]
  }
  // Both fonts have most Han characters, in the glyph forms of their own language.
  return language === 'ja' ? ['japanese', 'chinese'] : ['chinese']
}

export const splitIntoRuns = (
  text: string,
  { isBold, language }: { isBold?: boolean; language?: Language } = {},
): TextRun[] => {
  const primaryName = isBold ? 'semibold' : 'regular'
  const runs: TextRun[] = []
  for (const character of text) {
    const hasGlyph = (name: FontName): boolean => loadFont(name).hasGlyphForCodePoint(character.codePointAt(0) ?? 0)
    const coveringName = hasGlyph(primaryName) ? primaryName : listFallbackFonts(character, language).find(hasGlyph)
    const fontName = coveringName ?? primaryName
    const printedText = coveringName ? character : REPLACEMENT_CHARACTER
    const lastRun = runs.at(-1)
    if (lastRun?.fontName === fontName) {
      lastRun.text += printedText
    } else {
      runs.push({ text: printedText, fontName })
    }
  }
  return runs
}
