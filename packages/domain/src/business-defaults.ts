import { ADDONS, type AddonName } from './addons'

export interface AddonSettings {
  industryAddon: AddonName
  requiredDocTypes: string[]
  checklist: string[]
}

export const getAddonDefaults = (industryAddon: AddonName): AddonSettings => ({
  industryAddon,
  requiredDocTypes: [...ADDONS[industryAddon].requiredDocTypes],
  checklist: [...ADDONS[industryAddon].checklist],
})

/** Returns the settings after a change of add-on. A list that the business has edited is kept. */
export const switchAddon = (current: AddonSettings, industryAddon: AddonName): AddonSettings => {
  const oldDefaults = getAddonDefaults(current.industryAddon)
  const selectList = (name: 'requiredDocTypes' | 'checklist'): string[] =>
    JSON.stringify(current[name]) === JSON.stringify(oldDefaults[name])
      ? getAddonDefaults(industryAddon)[name]
      : current[name]
  return { industryAddon, requiredDocTypes: selectList('requiredDocTypes'), checklist: selectList('checklist') }
}
