import { Readable } from 'node:stream'
import { setImmediate } from 'node:timers/promises'
import { buildRoutePath } from '@rentlark/contract'
import { getOccupiedRange, isBookingOverdue, type Formatter } from '@rentlark/domain'
import { loadTranslator, type Language, type Translate } from '@rentlark/lang'
import {
  escape,
  foldLines,
  ICalCalendar,
  ICalEvent,
  ICalEventStatus,
  ICalEventTransparency,
  type ICalEventData,
} from 'ical-generator'
import type { BusinessContext } from '../context'
import { getFormatter } from '../formatters'
import type { BookingItemLine, BookingRecord } from '../services/bookings.service'

const REFRESH_INTERVAL_SECONDS = 3600
const EVENTS_PER_CHUNK = 20
const CALENDAR_END = 'END:VCALENDAR'

interface Feed {
  name: string
  itemId: string | null
  language: Language
}

interface EventContext extends BusinessContext {
  feed: Feed
  t: Translate
  formatter: Formatter
}

/** iCalendar text may hold no control character, and some parsers end a line at a Unicode separator. */
const replaceControlCharacters = (text: string): string =>
  text.replace(/\r\n?/g, '\n').replace(/(?!\n)[\p{Cc}\p{Zl}\p{Zp}]/gu, ' ')

const joinTexts = (texts: (string | false | null)[], separator: string): string =>
  replaceControlCharacters(texts.filter(Boolean).join(separator))

const describeLine = ({ name, identifier, qty }: BookingItemLine): string =>
  joinTexts([qty > 1 && `${qty} ×`, name, identifier && `(${identifier})`], ' ')

const describeBooking = (
  { config, feed, now, today, t, formatter }: EventContext,
  booking: BookingRecord,
): ICalEventData => {
  const { id, businessId, number, status, clientName, items } = booking
  const isRequested = status === 'requested'
  const isOverdue = isBookingOverdue(booking, today)
  const statusName = t(isOverdue ? 'bookings.overdue' : `bookings.statuses.${status}`)
  const mainLine = items.find(({ itemId }) => itemId === feed.itemId) ?? items[0]
  const itemSummary = joinTexts(
    [mainLine ? describeLine(mainLine) : null, items.length > 1 && `+${items.length - 1}`],
    ' ',
  )
  const url = config.publicUrl + buildRoutePath({ name: 'booking', businessId, bookingId: id })
  return {
    id,
    stamp: new Date(now),
    allDay: true,
    // The end of an all-day event is exclusive, as is the end of the days that a booking occupies.
    ...getOccupiedRange(booking, today),
    summary: joinTexts([(isRequested || isOverdue) && statusName, clientName, itemSummary], ' · '),
    description: joinTexts(
      [
        `${t('common.booking')} #${number} · ${statusName}`,
        t('integrations.event.pickup', { date: formatter.formatDate(booking.start) }),
        t('integrations.event.return', { date: formatter.formatDate(booking.end) }),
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

const generateChunks = async function* (context: EventContext, bookings: BookingRecord[]): AsyncGenerator<string> {
  const calendar = new ICalCalendar({
    // ical-generator escapes the text of events, but not the calendar's name.
    name: escape(replaceControlCharacters(context.feed.name), false),
    prodId: { company: 'Rentlark', product: 'Bookings' },
    ttl: REFRESH_INTERVAL_SECONDS,
  })
  yield calendar.toString().slice(0, -CALENDAR_END.length)
  for (let index = 0; index < bookings.length; index += EVENTS_PER_CHUNK) {
    const events = bookings
      .slice(index, index + EVENTS_PER_CHUNK)
      .map((booking) => new ICalEvent(describeBooking(context, booking), calendar))
    yield foldLines(events.join(''))
    // Line folding is slow, so other requests run between the chunks.
    await setImmediate()
  }
  yield `${CALENDAR_END}\r\n`
}

/** Returns an iCalendar document with one all-day event per booking. */
export const renderCalendar = async (
  context: BusinessContext,
  feed: Feed,
  bookings: BookingRecord[],
): Promise<Readable> => {
  const { t } = await loadTranslator(feed.language)
  const formatter = getFormatter(context.business.currency, feed.language)
  return Readable.from(generateChunks({ ...context, feed, t, formatter }, bookings))
}
