import type { ItemRequirement, Route } from '@rentlark/contract'
import { DUE_REQUIREMENT_STATES, REQUIREMENT_KINDS, REQUIREMENT_STATES } from '@rentlark/domain'
import { compact, useList, useNavigation, useTranslation, type ListColumn, type ListModel } from '../..'
import { useRequirementActions } from './use-requirement-actions'
import { useRequirementPresenter, type RequirementContent } from './use-requirement-presenter'

type TextKey = Exclude<keyof RequirementContent, 'badge'>

const getItemRoute = ({ itemId }: ItemRequirement): Route => ({ name: 'item', itemId })

/** Lists what is overdue or due soon, unless the status filter is set. */
export const useItemComplianceList = (): ListModel<ItemRequirement> => {
  const { t } = useTranslation()
  const { state = DUE_REQUIREMENT_STATES.join(',') } = useNavigation().query
  const presentRequirement = useRequirementPresenter()

  const defineColumn = (label: string, key: TextKey, secondaryKey: TextKey): ListColumn<ItemRequirement> => ({
    key,
    label,
    getCell: (row) => {
      const content = presentRequirement(row)
      return { text: content[key], secondaryText: content[secondaryKey] }
    },
  })

  return useList('listItemRequirements', {
    title: t('navigation.compliance'),
    icon: 'compliance',
    emptyHint: t('itemCompliance.emptyHint'),
    actions: [{ label: t('itemCompliance.allItems'), icon: 'items', route: { name: 'items' } }],
    fixedQuery: { state },
    filters: [
      {
        name: 'state',
        type: 'multiple',
        label: t('common.status'),
        options: REQUIREMENT_STATES.map((value) => ({ value, label: t(`itemCompliance.states.${value}`) })),
      },
      {
        name: 'kind',
        type: 'single',
        label: t('common.type'),
        options: REQUIREMENT_KINDS.map((value) => ({ value, label: t(`itemCompliance.kinds.${value}`) })),
      },
    ],
    columns: [
      {
        key: 'item',
        label: t('common.item'),
        getCell: (row) => ({ text: row.itemName, secondaryText: row.itemIdentifier, route: getItemRoute(row) }),
      },
      defineColumn(t('itemCompliance.requirement'), 'name', 'note'),
      defineColumn(t('itemCompliance.due'), 'dueText', 'readingText'),
      { key: 'state', label: t('common.status'), getCell: (row) => ({ badges: [presentRequirement(row).badge] }) },
    ],
    getSummary: (row) => {
      const { itemLabel, name, dueText, readingText, badge } = presentRequirement(row)
      return {
        key: row.id,
        title: itemLabel,
        lines: compact([`${name} · ${dueText}`, readingText]),
        badges: [badge],
        route: getItemRoute(row),
      }
    },
    getRowActions: useRequirementActions(),
  })
}
