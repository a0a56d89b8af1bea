import type { Booking } from '@rentlark/contract'
import { ADDONS } from '@rentlark/domain'
import type { TestMember } from '../testing'
import { renderDamagePhoto, renderItemPhoto } from './pictures'
import type { Catalogue } from './seed-catalogue'
import { getCyclicElement, setDayOffset, uploadPhoto, type Seeder } from './seeder'

const HOUR_MS = 3_600_000

/** Adds the client's inspection and damage report to their active booking of the first item. */
export const seedReports = async (
  seeder: Seeder,
  { items }: Catalogue,
  client: TestMember,
  { id: bookingId }: Booking,
): Promise<void> => {
  const { picture, attrs } = getCyclicElement(items, 0)
  const { meterKey } = ADDONS[client.business.industryAddon]
  setDayOffset(seeder, -1)
  await client.createInspection({
    body: {
      bookingId,
      checklist: client.business.checklist.map((label, index) => ({ label, result: index === 1 ? 'issue' : 'ok' })),
      reading: meterKey ? Number(attrs[meterKey] ?? 4200) + 14 : null,
      notes: 'One small fault, marked above. Everything else is in order.',
      imageKeys: [await uploadPhoto(client, renderItemPhoto(picture))],
    },
  })
  setDayOffset(seeder, 0)
  await client.createIncident({
    body: {
      bookingId,
      type: 'damage',
      occurredAt: seeder.clock.getTime() - 3 * HOUR_MS,
      description: seeder.definition.damageDescription,
      imageKeys: [
        await uploadPhoto(client, renderDamagePhoto(picture)),
        await uploadPhoto(client, renderItemPhoto(picture)),
      ],
    },
  })
}
