import type { Item, ServiceOption } from '@rentlark/contract'
import { renderItemPhoto, type Picture } from './pictures'
import { uploadPhoto, type Seeder } from './seeder'

export interface Catalogue {
  items: (Item & { picture: Picture })[]
  services: ServiceOption[]
}

export const seedCatalogue = async ({ definition, manager }: Seeder): Promise<Catalogue> => ({
  items: await Promise.all(
    definition.items.map(async ({ picture, ...fields }) => {
      const imageKeys = [await uploadPhoto(manager, renderItemPhoto(picture))]
      return { ...(await manager.createItem({ body: { ...fields, imageKeys } })), picture }
    }),
  ),
  services: await Promise.all(definition.services.map((body) => manager.createService({ body }))),
})
