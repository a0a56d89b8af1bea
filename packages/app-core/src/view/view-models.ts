import type { Route } from '@rentlark/contract'
import type { Tone } from './theme'

// Translated and formatted values that hooks return and both apps render.

/** A status chip. */
export interface Badge {
  label: string
  tone: Tone
}

/** The content of a table cell, or the value of a detail row. */
export interface Cell {
  text?: string | null
  secondaryText?: string | null
  /** Makes `text` a link. */
  route?: Route
  badges?: Badge[]
  /** A thumbnail before the text; null shows a placeholder. */
  imageKey?: string | null
}

export interface DetailRow extends Cell {
  label: string
}

/** One row of a price breakdown. */
export interface AmountRow {
  label: string
  description?: string
  amount: string
  isTotal?: boolean
}

/** A record as one entry of a narrow list. */
export interface RecordSummary {
  key: string
  title: string
  lines?: string[]
  /** Shown opposite the title; usually an amount. */
  trailingText?: string
  badges?: Badge[]
  imageKey?: string | null
  route?: Route
}

export interface Option {
  value: string
  label: string
  description?: string
}

export interface Confirmation {
  title: string
  message?: string
  confirmLabel: string
  /** The default is "Cancel". */
  cancelLabel?: string
  isDestructive?: boolean
}

/** Removes the falsy elements, so that a list literal can hold `condition && element`. */
export const compact = <Element>(elements: (Element | false | null | undefined | '')[]): Element[] =>
  elements.filter((element): element is Element => Boolean(element))
