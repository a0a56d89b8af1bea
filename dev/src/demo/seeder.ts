import type { RunningServer } from '@rentlark/backend/server'
import { addDays, DAY_MS, type IsoDate } from '@rentlark/domain'
import type { TestClock, TestMember } from '../testing'
import type { DemoBusiness } from './definition'

/** What each step of loading one demo business works with. Every record is created through the real API. */
export interface Seeder {
  server: RunningServer
  clock: TestClock
  definition: DemoBusiness
  manager: TestMember
  /** The real date in the business's time zone. */
  today: IsoDate
}

export const getRelativeDate = ({ today }: Seeder, dayOffset: number): IsoDate => addDays(today, dayOffset)

/** Moves the server's clock to `dayOffset` days from the real time. */
export const setDayOffset = ({ clock }: Pick<Seeder, 'clock'>, dayOffset: number): void => {
  clock.resetTime()
  clock.advanceTime(dayOffset * DAY_MS)
}

export const uploadPhoto = async (member: TestMember, photo: Promise<Blob>): Promise<string> =>
  (await member.uploadMedia({ query: { businessId: member.business.id }, file: await photo })).key

/** Returns the element at `index`, wrapping around. */
export const getCyclicElement = <Element>(elements: Element[], index: number): Element =>
  elements[index % elements.length] as Element
