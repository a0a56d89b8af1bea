import { expect, test } from '@jest/globals'
import { ADDON_NAMES, ADDONS, type Addon } from '@rentlark/domain'
import { LANGUAGE_DEFINITIONS } from '@rentlark/lang'

// `translateValue` returns an unknown key unchanged, so a missing label is no type error.
test.each(ADDON_NAMES)('add-on %s has a label for each field, option and checklist entry', async (name) => {
  const { addons } = await LANGUAGE_DEFINITIONS.en.messageLoaders.all()
  const { itemFields, checklist }: Addon = ADDONS[name]
  const options = itemFields.flatMap((field) => (field.type === 'choice' ? field.options : []))

  expect([
    ...itemFields.map(({ key }) => key).filter((key) => !(key in addons.fields)),
    ...options.filter((key) => !(key in addons.options)),
    ...checklist.filter((key) => !(key in addons.checklist)),
  ]).toEqual([])
})
