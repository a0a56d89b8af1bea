import { ADDON_NAMES, CURRENCY_CODES } from '@rentlark/domain'
import type { Translate } from '@rentlark/lang'
import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb'
import countryToCurrency from 'country-to-currency'
import type { Option } from '../..'

// Hermes has neither Intl.supportedValuesOf nor Intl.DisplayNames.

const FALLBACK_REGION = { timeZone: 'UTC', currency: 'USD' }

const formatCurrencyName = (currency: string, locale: string): string =>
  new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  })
    .format(1)
    .replace('1', '')
    .trim()

/** Constructs one number format per currency, so callers memoize the result. */
export const listCurrencyOptions = (locale: string): Option[] =>
  CURRENCY_CODES.map((code) => {
    const name = formatCurrencyName(code, locale)
    return { value: code, label: name === code ? code : `${code} – ${name}` }
  })

const createTimeZoneOption = (name: string, zone?: RawTimeZone): Option => ({
  value: name,
  label: name.replace(/_/g, ' '),
  description: zone && [zone.countryName, zone.mainCities.join(', ')].filter(Boolean).join(' · '),
})

/** Returns the IANA time zones by name. `currentTimeZone` is included even if it is an alias. */
export const listTimeZoneOptions = (currentTimeZone = FALLBACK_REGION.timeZone): Option[] => {
  const zones = new Map(rawTimeZones.map((zone) => [zone.name, zone]))
  const names = new Set([...zones.keys(), FALLBACK_REGION.timeZone, currentTimeZone])
  return [...names].sort().map((name) => createTimeZoneOption(name, zones.get(name)))
}

/** Returns the canonical name of `deviceTimeZone`, and the currency of its country. */
export const getRegionDefaults = (deviceTimeZone: string): { timeZone: string; currency: string } => {
  const zone =
    rawTimeZones.find(({ name }) => name === deviceTimeZone) ??
    rawTimeZones.find(({ group }) => group.includes(deviceTimeZone))
  const currency = zone && (countryToCurrency as Record<string, string>)[zone.countryCode]
  return {
    timeZone: zone?.name ?? FALLBACK_REGION.timeZone,
    currency: CURRENCY_CODES.find((code) => code === currency) ?? FALLBACK_REGION.currency,
  }
}

export const listAddonOptions = (t: Translate): Option[] =>
  ADDON_NAMES.map((name) => ({
    value: name,
    label: t(`addons.names.${name}`),
    description: t(`addons.descriptions.${name}`),
  }))
