import { getMeterValue } from '@rentlark/domain'
import escapeHtml from 'escape-html'
import sharp from 'sharp'
import type { Catalogue } from './seed-catalogue'
import { getRelativeDate, uploadPhoto, type Seeder } from './seeder'

const TAX_IDS: Record<string, string> = { GBP: 'GB 999 9999 73', EUR: 'IE 9999999ZZ', AUD: 'ABN 99 999 999 999' }
const DEFAULT_TAX_ID = '00-1234567'
// Per item, in days from today. One certificate has expired, and one expires soon.
const SAFETY_TEST_OFFSETS = [210, 12, 95, -3]
const SERVICE_USAGE_INTERVALS: Record<string, number> = { vehicles: 12_000, equipment: 250 }

const renderLogo = async (businessName: string): Promise<Blob> => {
  const [firstWord = '', ...otherWords] = businessName.split(' ')
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="180" font-family="sans-serif">
    <rect width="180" height="180" rx="40" fill="#14446b"/>
    <path d="M40 112 90 52l50 60M64 130l26-31 26 31" fill="none" stroke="#f5b942" stroke-width="16" stroke-linecap="round" stroke-linejoin="round"/>
    <text x="210" y="88" font-size="68" font-weight="bold" fill="#14446b">${escapeHtml(firstWord)}</text>
    <text x="212" y="144" font-size="40" fill="#5a6060">${escapeHtml(otherWords.join(' '))}</text>
  </svg>`
  const image = sharp(Buffer.from(svg)).trim({ background: 'transparent' }).flatten({ background: 'white' })
  return new Blob([new Uint8Array(await image.jpeg({ quality: 95 }).toBuffer())], { type: 'image/jpeg' })
}

/** Runs before the first invoice, which stores the logo and the tax id. */
export const seedLetterhead = async ({ manager }: Seeder): Promise<void> => {
  const { name, currency } = manager.business
  await manager.updateBusiness({
    body: { logoKey: await uploadPhoto(manager, renderLogo(name)), taxId: TAX_IDS[currency] ?? DEFAULT_TAX_ID },
  })
}

export const seedItemRequirements = async (seeder: Seeder, { items }: Catalogue): Promise<void> => {
  const { business, createItemRequirement } = seeder.manager
  await Promise.all(
    items.slice(0, SAFETY_TEST_OFFSETS.length).flatMap((item, index) => {
      const certificate = { itemId: item.id, kind: 'certificate' } as const
      const reading = getMeterValue(business.industryAddon, item)
      const intervalUsage = SERVICE_USAGE_INTERVALS[business.industryAddon]
      const meterSchedule =
        reading !== null && intervalUsage
          ? { intervalUsage, dueReading: Math.round(reading + intervalUsage * (0.05 + index / 4)) }
          : {}
      return [
        {
          ...certificate,
          type: 'insurance',
          reference: `POL-${48_210 + index}`,
          dueDate: getRelativeDate(seeder, 160),
        },
        { ...certificate, type: 'safety_test', dueDate: getRelativeDate(seeder, SAFETY_TEST_OFFSETS[index] ?? 0) },
        { itemId: item.id, kind: 'service', type: 'service', intervalMonths: 12, ...meterSchedule } as const,
      ].map((body) => createItemRequirement({ body }))
    }),
  )
}
