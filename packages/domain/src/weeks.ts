// From CLDR's week data, because Hermes and Firefox have no `Intl.Locale.getWeekInfo`.
const SUNDAY_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'

/** The regions of the languages whose week does not start on Monday by default. */
const DEFAULT_REGIONS: Record<string, string> = { en: 'US', ja: 'JP', pt: 'BR' }

/** Returns the first day of the week in `locale`, a BCP 47 tag. Sunday is 0. */
export const getFirstWeekday = (locale: string): 0 | 1 | 6 => {
  const region = /-([A-Z]{2})\b/.exec(locale)?.[1] ?? DEFAULT_REGIONS[locale.slice(0, 2)]
  if (region && SUNDAY_REGIONS.includes(region)) {
    return 0
  }
  return region && SATURDAY_REGIONS.includes(region) ? 6 : 1
}
