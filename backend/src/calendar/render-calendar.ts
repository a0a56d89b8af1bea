import { Readable } from 'node:stream'
import { buildRoutePath } from '@rentlark/contract'
import { getOccupiedRange, isBookingOverdue, type IsoDate } from '@rentlark/domain'
import { loadTranslator, type Language, type Translate } from '@rentlark/lang'
import {
  escape,
  ICalCalendar,
  ICalEvent,
  ICalEventStatus,
  ICalEventTransparency,
  type ICalEventData,
} from 'ical-generator'
import { LRUCache } from 'lru-cache'
import type { BusinessContext } from '../context'
import { getFormatter } from '../formatters'
import { generateFeedBatches, loadFeedBookingIds, type FeedBooking, type FeedLine } from './feed-bookings'
import { foldLines } from './fold-lines'

const REFRESH_INTERVAL_SECONDS = 3600
const CALENDAR_END = 'END:VCALENDAR'

interface Feed {
  name: string
  itemId: string | null
  language: Language
}

interface EventContext extends BusinessContext {
  feed: Feed
  t: Translate
  /** Most events share their dates with others. */
  formattedDates: LRUCache<IsoDate, string>
}

/** iCalendar text may hold no control character, and some parsers end a line at a Unicode separator. */
const replaceControlCharacters = (text: string): string =>
  text.replace(/\r\n?/g, '\n').replace(/(?!\n)[\p{Cc}\p{Zl}\p{Zp}]/gu, ' ')

const joinTexts = (texts: (string | false | null)[], separator: string): string =>
  replaceControlCharacters(texts.filter(Boolean).join(separator))

const describeLine = ({ name, identifier, qty }: FeedLine): string =>
  joinTexts([qty > 1 && `${qty} ×`, name, identifier && `(${identifier})`], ' ')

const describeBooking = (
  { config, business, feed, now, today, t, formattedDates }: EventContext,
  booking: FeedBooking,
): ICalEventData => {
  const { id, number, status, clientName, items } = booking
  const isRequested = status === 'requested'
  const isOverdue = isBookingOverdue(booking, today)
  const statusName = t(isOverdue ? 'bookings.overdue' : `bookings.statuses.${status}`)
  const mainLine = items.find(({ itemId }) => itemId === feed.itemId) ?? items[0]
  const itemSummary = joinTexts(
    [mainLine ? describeLine(mainLine) : null, items.length > 1 && `+${items.length - 1}`],
    ' ',
  )
  const url = config.publicUrl + buildRoutePath({ name: 'booking', businessId: business.id, bookingId: id })
  // The end of an all-day event is exclusive, as is the end of the days that a booking occupies.
  const { start, end } = getOccupiedRange(booking, today)
  return {
    id,
    stamp: new Date(now),
    allDay: true,
    start,
    end,
    summary: joinTexts([(isRequested || isOverdue) && statusName, clientName, itemSummary], ' · '),
    description: joinTexts(
      [
        `${t('common.booking')} #${number} · ${statusName}`,
        t('integrations.event.pickup', { date: formattedDates.memo(booking.start) }),
        t('integrations.event.return', { date: formattedDates.memo(booking.end) }),
        ...items.map(describeLine),
        booking.notes,
        // Google Calendar does not show the URL property.
        url,
      ],
      '\n',
    ),
    url,
    status: isRequested ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED,
    // A booking makes its item busy, not the manager who subscribes to the whole business.
    transparency: feed.itemId && !isRequested ? ICalEventTransparency.OPAQUE : ICalEventTransparency.TRANSPARENT,
  }
}

const generateChunks = async function* (context: EventContext, bookingIds: string[]): AsyncGenerator<string> {
  const calendar = new ICalCalendar({
    // ical-generator escapes the text of events, but not the calendar's name.
    name: escape(replaceControlCharacters(context.feed.name), false),
    prodId: { company: 'Rentlark', product: 'Bookings' },
    ttl: REFRESH_INTERVAL_SECONDS,
  })
  yield calendar.toString().slice(0, -CALENDAR_END.length)
  for await (const bookings of generateFeedBatches(context, bookingIds)) {
    yield foldLines(bookings.map((booking) => new ICalEvent(describeBooking(context, booking), calendar)).join(''))
  }
  yield `${CALENDAR_END}\r\n`
}

/** Returns an iCalendar document with one all-day event per booking. */
export const renderCalendar = async (context: BusinessContext, feed: Feed): Promise<Readable> => {
  const { t } = await loadTranslator(feed.language)
  const { formatDate } = getFormatter(context.business.currency, feed.language)
  const formattedDates = new LRUCache<IsoDate, string>({ max: 500, memoMethod: (date) => formatDate(date) })
  const bookingIds = await loadFeedBookingIds(context, feed.itemId)
  return Readable.from(generateChunks({ ...context, feed, t, formattedDates }, bookingIds), { objectMode: false })
}
