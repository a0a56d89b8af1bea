// Text that already has apostrophes before such a character gets one more, so that the import restores it exactly.
const FORMULA_START = /^(?='*[=+\-@\t\r])/
const GUARD = /^'(?='*[=+\-@\t\r])/

/** Adds the apostrophe that keeps a spreadsheet program from running `text` as a formula. */
export const addFormulaGuard = (text: string): string => (FORMULA_START.test(text) ? `'${text}` : text)

export const removeFormulaGuard = (text: string): string => text.replace(GUARD, '')
