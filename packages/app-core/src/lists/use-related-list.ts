import type { EndpointInput, Page, Route } from '@rentlark/contract'
import type { Action } from '../actions/action'
import type { BusinessApiInput } from '../api'
import { useApiQuery, type QueryModel } from '../data/use-api-query'
import { useTranslation } from '../i18n/use-translation'
import type { RecordSummary } from '../view/view-models'
import type { ListEndpointName, ListRow } from './use-paged-query'

const DEFAULT_ROW_COUNT = 5

/** A `RecordSummary` with buttons of its own, such as Start beside a pickup. */
export interface RelatedRecord extends RecordSummary {
  actions?: Action[]
  /** Rare actions, in the row's menu. */
  menuActions?: Action[]
}

interface RelatedListPresentation {
  title: string
  description?: string
  /** Without a hint, an empty section is hidden. */
  emptyHint?: string
  actions?: Action[]
  /** The full list with the same filters. */
  viewAllRoute?: Route
}

export interface RelatedListDefinition<Name extends ListEndpointName> extends RelatedListPresentation {
  query: NonNullable<EndpointInput<Name, 'query'>>
  getSummary: (row: ListRow<Name>) => RelatedRecord
}

export interface RelatedListModel extends RelatedListPresentation {
  query: QueryModel<RelatedRecord[]>
}

/** The first rows of a list, as a section of another screen. `viewAllRoute` is kept only if there are more rows. */
export const useRelatedList = <Name extends ListEndpointName>(
  name: Name,
  { query, getSummary, viewAllRoute, ...presentation }: RelatedListDefinition<Name>,
): RelatedListModel => {
  const result = useApiQuery(name, {
    query: { limit: DEFAULT_ROW_COUNT, ...query },
  } as unknown as BusinessApiInput<Name>)
  const page = result.data as Page<ListRow<Name>> | undefined
  return {
    ...presentation,
    viewAllRoute: page?.nextCursor ? viewAllRoute : undefined,
    query: { ...result, data: page?.data.map(getSummary) },
  }
}

/** Returns the heading and the buttons of the section that shows `list`, or null if that section is hidden. */
export const useRelatedSection = (
  list: RelatedListModel,
): { title: string; description?: string; actions: Action[] } | null => {
  const { t } = useTranslation()
  const { title, description, emptyHint, actions = [], viewAllRoute, query } = list
  return emptyHint || query.data?.length || query.errorMessage
    ? {
        title,
        description,
        actions: viewAllRoute ? [...actions, { label: t('common.viewAll'), route: viewAllRoute }] : actions,
      }
    : null
}
