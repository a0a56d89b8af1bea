import createBidi from 'bidi-js'
import type { TextRun } from './fonts'

const RIGHT_TO_LEFT_SCRIPT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u
const DEVANAGARI_WORD = /(\p{Script=Devanagari}[\p{Script=Devanagari}\p{Join_Control}]*)/u

const FIELD_SEPARATOR = ' · '

const bidi = createBidi()

/** Whether the first letter of `paragraph` is of a right-to-left script. */
export const isParagraphRightToLeft = (paragraph: string): boolean =>
  RIGHT_TO_LEFT_SCRIPT.test(paragraph) && bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1

const reorderText = (text: string, isRightToLeft: boolean): string =>
  isRightToLeft || RIGHT_TO_LEFT_SCRIPT.test(text)
    ? bidi.getReorderedString(text, bidi.getEmbeddingLevels(text, isRightToLeft ? 'rtl' : 'ltr'))
    : text

/**
 * Returns the characters of `line` from left to right, by the Unicode bidirectional algorithm. Each field of
 * "name · 3 days" has its own direction, so that a right-to-left name does not capture the number.
 */
export const reorderLine = (line: string, isRightToLeft = false): string =>
  line.includes(FIELD_SEPARATOR)
    ? line
        .split(FIELD_SEPARATOR)
        .map((field) => reorderText(field, isParagraphRightToLeft(field)))
        .join(FIELD_SEPARATOR)
    : reorderText(line, isRightToLeft)

/**
 * Converts a run of a reordered line to fontkit's input. fontkit shapes a word by the rules of its first script, and
 * reverses a word of a right-to-left script itself.
 */
export const prepareShaping = ({ text, fontName }: TextRun): TextRun[] =>
  RIGHT_TO_LEFT_SCRIPT.test(text)
    ? [{ text: [...text].reverse().join(''), fontName }]
    : text.split(DEVANAGARI_WORD).flatMap((part) => (part ? { text: part, fontName } : []))
