import type { EndpointInput } from '@rentlark/contract'
import type { Action } from '../actions/action'
import type { OptionSource } from '../forms/field'
import type { IconName } from '../view/icons'
import type { Cell, Option, RecordSummary } from '../view/view-models'
import type { ListEndpointName, ListRow } from './use-paged-query'

/** A filter control. Its value is the text of the query parameter `name`, and is empty when unset. */
export type FilterSpec<Name = string> = { name: Name; label: string } & (
  | { type: 'single'; options: Option[] }
  /** The value is comma-separated. */
  | { type: 'multiple'; options: Option[] }
  /** The value is "true" or empty. */
  | { type: 'flag' }
  | { type: 'date' }
  | { type: 'picker'; source: OptionSource }
)

export interface ListColumn<Row> {
  key: string
  label: string
  getCell: (row: Row) => Cell
  /** Set if `key` is a sort field of the endpoint. */
  isSortable?: boolean
  /** Aligns the column to the end. */
  isNumeric?: boolean
}

/** How a list's rows are shown: `columns` on a wide page, and `getSummary` on a narrow page and on the phone. */
export interface ListPresentation<Row> {
  title: string
  icon: IconName
  /** Shown with the first of `actions` while the business has no such record. */
  emptyHint: string
  actions: Action[]
  columns: ListColumn<Row>[]
  getSummary: (row: Row) => RecordSummary
  getRowActions?: (row: Row) => Action[]
}

type ListQueryInput<Name extends ListEndpointName> = NonNullable<EndpointInput<Name, 'query'>>

export interface ListDefinition<Name extends ListEndpointName> extends ListPresentation<ListRow<Name>> {
  /** Parameters that the user cannot change. */
  fixedQuery?: ListQueryInput<Name>
  filters: FilterSpec<keyof ListQueryInput<Name> & string>[]
  /** A column key, with a leading "-" for descending order. */
  defaultSort?: string
}
