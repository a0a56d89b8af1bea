import type { Item } from '@rentlark/contract'
import { LIMITS, REQUIREMENT_KINDS } from '@rentlark/domain'
import { compact, useRelatedList, useTranslation, type RelatedListModel } from '../..'
import { useRequirementActions } from './use-requirement-actions'
import { useRequirementForms } from './use-requirement-forms'
import { useRequirementPresenter } from './use-requirement-presenter'

/** An item's certificates and services, for managers. One that is due has its next step as a button. */
export const useItemRequirements = ({ id: itemId, archivedAt }: Item): RelatedListModel => {
  const { t } = useTranslation()
  const forms = useRequirementForms()
  const listActions = useRequirementActions()
  const presentRequirement = useRequirementPresenter()

  return useRelatedList('listItemRequirements', {
    title: t('itemCompliance.title'),
    emptyHint: archivedAt === null ? t('itemCompliance.sectionEmptyHint') : undefined,
    actions: REQUIREMENT_KINDS.map((kind) => ({
      label: t(`itemCompliance.${kind}.add`),
      icon: 'add',
      form: forms[kind](itemId),
    })),
    query: { itemId, limit: LIMITS.pageSize },
    getSummary: (requirement) => {
      const { name, dueText, readingText, note, badge } = presentRequirement(requirement)
      const actions = listActions(requirement)
      const buttonCount = requirement.state === 'valid' ? 0 : 1
      return {
        key: requirement.id,
        title: name,
        lines: compact([dueText, readingText, note]),
        badges: requirement.state === 'valid' ? [] : [badge],
        actions: actions.slice(0, buttonCount),
        menuActions: actions.slice(buttonCount),
      }
    },
  })
}
