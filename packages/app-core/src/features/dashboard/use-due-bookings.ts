import {
  compact,
  useFormatter,
  useRelatedList,
  useTranslation,
  type Notice,
  type RelatedListDefinition,
  type RelatedListModel,
} from '../..'
import {
  getHandoverRoute,
  getRefusalObstacles,
  useBookingActions,
  useBookingPresenter,
  useObstacleNotices,
} from '../bookings'

const ROW_COUNT = 8

export interface DueBookingsModel {
  pickups: RelatedListModel
  returns: RelatedListModel
  /** Why the last Start was refused. */
  notices: Notice[]
}

/** The pickups and returns that are due, with their Start and Complete buttons. */
export const useDueBookings = (): DueBookingsModel => {
  const { t } = useTranslation()
  const { formatTime } = useFormatter()
  const { getSummary, listAlertBadges } = useBookingPresenter()
  const { getNextAction, refusal } = useBookingActions()

  const defineList = (due: 'pickup' | 'return', sort: '-start' | 'end'): RelatedListDefinition<'listBookings'> => ({
    title: t(`dashboard.${due}.title`),
    emptyHint: t(`dashboard.${due}.emptyHint`),
    query: { due, sort, limit: ROW_COUNT },
    viewAllRoute: { name: 'bookings', query: { due, sort } },
    getSummary: (booking) => ({
      ...getSummary(booking),
      trailingText: compact([booking[`${due}Time`]]).map(formatTime)[0],
      badges: listAlertBadges(booking),
      actions: compact([
        { label: t(`handovers.open.${due}`), route: getHandoverRoute(booking, due) },
        getNextAction(booking),
      ]),
    }),
  })

  return {
    // Today's pickups precede earlier no-shows.
    pickups: useRelatedList('listBookings', defineList('pickup', '-start')),
    returns: useRelatedList('listBookings', defineList('return', 'end')),
    notices: useObstacleNotices(getRefusalObstacles(refusal?.error.details), refusal?.booking.clientId),
  }
}
