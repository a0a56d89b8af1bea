import { parseJsonText, type ImportField, type ImportFieldType } from '@rentlark/contract'
import type { BusinessContext } from '../../context'
import type { Cell } from '../files/sheet'
import { normalizeName, type Vocabulary } from '../vocabulary'
import type { CellReader } from './cell-reader'
import { createDateReader, TIME_READER } from './date-cells'
import { createAmountReader, createDecimalReader, createIntegerReader } from './number-cells'

const FUTURE_YEAR_COUNT = 50
const PLACEHOLDER = /^(?:\p{Sc}? *[-–—]+ *\p{Sc}?|n\/?a|null)$/iu

const FORMULA_ERROR =
  /^#(N\/[ABD]|NV|NAME\?|DIV\/0!|(REF|VALUE|NUM|NULL|SPILL|CALC|FIELD|ERROR|BEZUG|WERT|ZAHL|ÜBERLAUF)!)$/
const REPLACEMENT_CHARACTER = '\ufffd'

const TEXT_READER: CellReader = {
  parseCell: (cell) => String(cell),
  failure: { code: 'invalid', message: 'value must be text' },
}

const JSON_READER: CellReader = {
  parseCell: (cell) => parseJsonText(String(cell)),
  failure: { code: 'invalid', message: 'value must be the JSON text that an export wrote' },
}

const createChoiceReader = (field: ImportField, vocabulary: Vocabulary): CellReader => {
  const values = vocabulary.getChoiceValues(field)
  return {
    parseCell: (cell) => {
      const value = values.get(normalizeName(String(cell))) ?? null
      return value && field.type === 'boolean' ? value === 'true' : value
    },
    failure: {
      code: 'invalid',
      reason: 'unknown_choice',
      message: `value must be one of ${field.choices?.values.join(', ')}`,
    },
  }
}

/** Whether `cell` stands for no value, as "n/a" does in any column but one of free text. */
export const isPlaceholder = ({ type }: ImportField, cell: Cell): boolean =>
  type !== 'text' && typeof cell === 'string' && cell.length < 20 && PLACEHOLDER.test(cell)

/** Returns the issue of a cell that has lost its value, whatever the type of its column. */
export const findCellDefect = (cell: Cell): CellReader['failure'] | undefined => {
  if (FORMULA_ERROR.test(String(cell))) {
    return { code: 'invalid', reason: 'formula_error', message: 'formula has an error or no stored result' }
  }
  return String(cell).includes(REPLACEMENT_CHARACTER)
    ? { code: 'invalid', reason: 'undecodable_text', message: 'value has U+FFFD: correct it, or set options.encoding' }
    : undefined
}

export const createCellReader = (
  { business, today }: BusinessContext,
  field: ImportField,
  vocabulary: Vocabulary,
): CellReader => {
  const currentYear = parseInt(today)
  const factories: Record<ImportFieldType, () => CellReader> = {
    text: () => TEXT_READER,
    contact: () => TEXT_READER,
    json: () => JSON_READER,
    time: () => TIME_READER,
    amount: () => createAmountReader(business.currency),
    integer: createIntegerReader,
    decimal: createDecimalReader,
    date: () => createDateReader(currentYear + FUTURE_YEAR_COUNT),
    pastDate: () => createDateReader(currentYear),
    boolean: () => createChoiceReader(field, vocabulary),
    choice: () => createChoiceReader(field, vocabulary),
  }
  return factories[field.type]()
}
