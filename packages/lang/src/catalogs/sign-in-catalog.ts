import type { Catalog, CatalogSource } from './catalog'

interface MessageNode {
  [name: string]: MessageNode | string | undefined
}

/** Serves the few messages of the signed-out web pages without i18n-js, which is 25 kB with its dependencies. */
export const createCatalog = ({ messages, listPluralForms }: CatalogSource): Catalog => {
  const findNode = (path: string): MessageNode[string] =>
    path
      .split('.')
      .reduce<MessageNode[string]>(
        (node, name) => (typeof node === 'object' ? node[name] : undefined),
        messages as MessageNode,
      )
  return {
    getMessage: (key, count) =>
      [key, ...listPluralForms(count).map((form) => `${key}.${form}`)]
        .map(findNode)
        .find((node) => typeof node === 'string') ?? key,
    getScope: (scope) => findNode(scope) as MessageNode | undefined,
  }
}
