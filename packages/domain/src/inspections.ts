import { ADDONS, type AddonName } from './addons'
import type { ChecklistResult } from './enums'

interface Meter {
  attrs: Record<string, string>
  /** When the meter's value was read, in epoch milliseconds. */
  meterReadAt: number | null
}

export const countChecklistIssues = (checklist: readonly { result: ChecklistResult }[]): number =>
  checklist.filter(({ result }) => result === 'issue').length

/** Returns an item's meter value, or null if it has none. */
export const getMeterValue = (addonName: AddonName, { attrs }: Pick<Meter, 'attrs'>): number | null => {
  const { meterKey } = ADDONS[addonName]
  const text = meterKey && attrs[meterKey]
  return text && Number.isFinite(Number(text)) ? Number(text) : null
}

/**
 * Returns an item's meter after a reading, or null if the add-on has no meter or the meter has a newer value. A
 * capture time after `now` counts as `now`, so that a wrong device clock cannot outrank later readings.
 */
export const applyMeterReading = (
  addonName: AddonName,
  meter: Meter,
  { reading, at }: { reading: number; at: number },
  now: number,
): Meter | null => {
  const { meterKey } = ADDONS[addonName]
  const meterReadAt = Math.min(at, now)
  if (!meterKey || (meter.meterReadAt !== null && meter.meterReadAt > meterReadAt)) {
    return null
  }
  return { attrs: { ...meter.attrs, [meterKey]: String(reading) }, meterReadAt }
}
