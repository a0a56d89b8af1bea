import { readdirSync, readFileSync } from 'node:fs'
import { expect, test } from '@jest/globals'
import { LANGUAGE_DEFINITIONS } from '../src'

const WORKSPACES = ['backend', 'frontend', 'mobile', 'packages/app-core', 'packages/contract', 'packages/domain']

const readSources = (workspace: string): string[] => {
  const directoryUrl = new URL(`../../../${workspace}/src/`, import.meta.url)
  return readdirSync(directoryUrl, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(new URL(path, directoryUrl), 'utf8'))
}

const listKeys = (node: object, prefix = ''): string[] =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' || 'one' in value ? prefix + key : listKeys(value, `${prefix}${key}.`),
  )

/**
 * Returns the keys that `source` cannot produce. It produces a key with a string literal of the key or of its nested
 * scope, or with a template literal whose substitutions are identifiers or literals elsewhere in `source`.
 */
const listUnusedKeys = (keys: string[], source: string): string[] => {
  const tokens = new Set(source.match(/[\w-]+/g))
  const literals = new Set(source.match(/(?<=['"])\w+\.[\w.]+(?=['"])/g))
  const patterns = [...source.matchAll(/`((?:[\w.]|\${[^}]+})+)`/g)]
    .map(([, template]) => template!.split(/\${[^}]+}/))
    .filter((parts) => /\w/.test(parts.join('')) && parts.join('').includes('.'))
    .map((parts) => new RegExp(`^${parts.map((part) => part.replaceAll('.', '\\.')).join('(.+)')}$`))
  const isSubstitution = (value: string) => tokens.has(value) || literals.has(value)

  return keys.filter(
    (key) =>
      !literals.has(key) &&
      !literals.has(key.replace(/\.[^.]+$/, '')) &&
      !patterns.some((pattern) => pattern.exec(key)?.slice(1).every(isSubstitution)),
  )
}

test('reports the keys that no literal, scope or template produces', () => {
  const source =
    "t('items.name'); translateValue('addons.fields', key); t(`items.statuses.${isOld ? 'retired' : status}`)"
  const keys = ['items.name', 'items.rate', 'addons.fields.make', 'items.statuses.retired', 'items.statuses.sold']

  expect(listUnusedKeys(keys, source)).toEqual(['items.rate', 'items.statuses.sold'])
})

test('the server or an app uses every key', async () => {
  const keys = listKeys(await LANGUAGE_DEFINITIONS.en.messageLoaders.all())

  expect(listUnusedKeys(keys, WORKSPACES.flatMap(readSources).join('\n'))).toEqual([])
})
