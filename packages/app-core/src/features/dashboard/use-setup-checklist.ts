import type { Dashboard, Route } from '@rentlark/contract'
import { countDays, formatIsoDate } from '@rentlark/domain'
import { compact, useBusiness, useTranslation, type Action } from '../..'

interface SetupStep {
  label: string
  hint: string
  isDone: boolean
  route: Route
}

export interface SetupChecklistModel {
  title: string
  description: string
  steps: SetupStep[]
  actions: Action[]
}

const STEP_ROUTES = [
  ['hasItem', { name: 'newItem' }],
  ['hasBooking', { name: 'newBooking' }],
  ['hasAddress', { name: 'businessSettings', query: { section: 'details' } }],
  ['hasTransferInstructions', { name: 'businessSettings', query: { section: 'invoicing' } }],
  ['hasClient', { name: 'newInvite' }],
] as const satisfies [name: string, route: Route][]

/** How long a new manager sees the remaining steps once there are bookings. A cash business never completes them. */
const REMINDER_DAY_COUNT = 14

/** Returns a function that builds the dashboard's checklist, or null once it is no longer needed. */
export const useSetupChecklist = (): ((setup: Dashboard['setup']) => SetupChecklistModel | null) => {
  const { t } = useTranslation()
  const { business, membership } = useBusiness()
  const isNewManager = countDays(formatIsoDate(new Date(membership.joinedAt)), business.today) < REMINDER_DAY_COUNT

  return (setup) => {
    const progress = { ...setup, hasAddress: business.address !== '' }
    const steps = STEP_ROUTES.map(([name, route]) => ({
      label: t(`dashboard.setup.steps.${name}.label`),
      hint: t(progress[name] ? 'common.done' : `dashboard.setup.steps.${name}.hint`),
      isDone: progress[name],
      route,
    }))
    const openSteps = steps.filter(({ isDone }) => !isDone)
    if (setup.hasBooking && (openSteps.length === 0 || !isNewManager)) {
      return null
    }
    return {
      title: t('dashboard.setup.title'),
      description: t('dashboard.setup.progress', {
        doneCount: steps.length - openSteps.length,
        stepCount: steps.length,
      }),
      steps: setup.hasBooking ? openSteps : steps,
      actions: compact<Action>([
        // A booking keeps the tax that applied when it was made.
        !setup.hasBooking &&
          !business.defaultTaxRateId && {
            label: t('pricing.tax.add'),
            route: { name: 'businessSettings', query: { section: 'tax' } },
          },
      ]),
    }
  }
}
