// Removes what Node has and Hermes lacks, so that a test fails where the app would fail on a device.
const MISSING_PROPERTIES: [object, string[]][] = [
  [globalThis, ['crypto']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
]

for (const [owner, names] of MISSING_PROPERTIES) {
  names.forEach((name) => Reflect.deleteProperty(owner, name))
}
