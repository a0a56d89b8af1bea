import type { Booking, ItemRequirement } from '@rentlark/contract'
import { compact, useApi, useApiQuery, useTranslation, type Confirmation, type Notice } from '../..'
import { useRequirementPresenter } from './use-requirement-presenter'

const MAX_LISTED_WARNING_COUNT = 5

export interface ItemWarnings {
  createNotice: (warnings?: ItemRequirement[]) => Notice | null
  /** Returns the question to ask before `action`, or null if nothing is due. */
  loadWarning: (booking: Booking, action: 'confirm' | 'start') => Promise<Confirmation | null>
}

export const useItemWarnings = (): ItemWarnings => {
  const { t } = useTranslation()
  const api = useApi()
  const presentRequirement = useRequirementPresenter()

  const createNotice: ItemWarnings['createNotice'] = (warnings = []) => {
    const itemId = warnings[0]?.itemId
    if (!itemId) {
      return null
    }
    const omittedCount = warnings.length - MAX_LISTED_WARNING_COUNT
    const lines = warnings
      .slice(0, MAX_LISTED_WARNING_COUNT)
      .map(presentRequirement)
      .map(({ itemLabel, name, dueText, readingText }) =>
        t('common.labeledValue', { label: itemLabel, value: compact([name, dueText, readingText]).join(' · ') }),
      )
    return {
      tone: 'warning',
      title: t('itemCompliance.warning.title'),
      lines: compact([...lines, omittedCount > 0 && t('itemCompliance.warning.more', { count: omittedCount })]),
      actions: [
        warnings.every((warning) => warning.itemId === itemId)
          ? { label: t('itemCompliance.warning.openItem'), route: { name: 'item', itemId } }
          : { label: t('navigation.compliance'), route: { name: 'compliance', query: { view: 'items' } } },
      ],
    }
  }

  return {
    createNotice,
    loadWarning: async ({ id: bookingId, start, end }, action) => {
      const notice = createNotice((await api.quoteBooking({ body: { bookingId, start, end } })).itemWarnings)
      return (
        notice && {
          title: notice.title,
          message: notice.lines?.join('\n\n'),
          confirmLabel: t(`itemCompliance.warning.${action}`),
        }
      )
    },
  }
}

/** The notice for a screen that has no quote of its own. */
export const useItemWarningNotice = ({ id: bookingId, start, end }: Booking): Notice | null =>
  useItemWarnings().createNotice(
    useApiQuery('quoteBooking', { body: { bookingId, start, end } }, { isTransient: true }).data?.itemWarnings,
  )
