import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import type { Language } from '@rentlark/lang'
import { create as parseFont, type Font } from 'fontkit'

const FONT_MODULES = {
  regular: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  semibold: '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  japanese: '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
  chinese: '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
}

export type FontName = keyof typeof FONT_MODULES

/** Consecutive characters that one font covers. */
export interface TextRun {
  text: string
  fontName: FontName
}

const REPLACEMENT_CHARACTER = '\uFFFD'
// The only currency sign that `Intl` prints in a supported language and that no font has.
const SUBSTITUTES: Record<string, string> = { '฿': 'THB' }

const loadedFonts: Partial<Record<FontName, Font>> = {}

/** Parses a font on its first use. Documents share it, because parsing costs more than rendering an invoice. */
export const loadFont = (name: FontName): Font =>
  (loadedFonts[name] ??= parseFont(readFileSync(createRequire(import.meta.url).resolve(FONT_MODULES[name]))) as Font)

export const splitIntoRuns = (
  text: string,
  { isBold, language }: { isBold?: boolean; language?: Language } = {},
): TextRun[] => {
  const primaryName = isBold ? 'semibold' : 'regular'
  // Both fonts have most Han characters, in the glyph forms of their own language.
  const fontNames: FontName[] = language === 'ja' ? [primaryName, 'japanese', 'chinese'] : [primaryName, 'chinese']
  const runs: TextRun[] = []
  for (const character of text) {
    const codePoint = character.codePointAt(0) ?? 0
    const coveringName = fontNames.find((name) => loadFont(name).hasGlyphForCodePoint(codePoint))
    const fontName = coveringName ?? primaryName
    const printedText = coveringName ? character : (SUBSTITUTES[character] ?? REPLACEMENT_CHARACTER)
    const lastRun = runs.at(-1)
    if (lastRun?.fontName === fontName) {
      lastRun.text += printedText
    } else {
      runs.push({ text: printedText, fontName })
    }
  }
  return runs
}
