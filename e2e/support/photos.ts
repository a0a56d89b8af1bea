import { expect, type Page } from '@playwright/test'
import { createTestImage, type TestMember } from '@rentlark/dev/testing'
import sharp from 'sharp'

/** Answers the file chooser of the open form's photo field, in either app. */
export const choosePhotos = async (page: Page, images: Buffer[]): Promise<void> => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^(Choose photos|Choose from gallery)$/ }).click(),
  ])
  await chooser.setFiles(
    images.map((buffer, index) => ({ name: `photo-${index + 1}.jpg`, mimeType: 'image/jpeg', buffer })),
  )
}

/** Adds `count` uncropped photos to the open form's photo field, in either app. */
export const addPhotos = async (page: Page, count = 1): Promise<void> => {
  const images = await Promise.all(Array.from({ length: count }, (_, index) => createTestImage({ width: 320 + index })))
  await choosePhotos(page, images)
  for (let number = 1; number <= count; number++) {
    const dialog = page.getByRole('dialog', { name: count === 1 ? 'Crop photo' : `Crop photo ${number} of ${count}` })
    await dialog.getByRole('button', { name: 'Use photo' }).click()
    await expect(dialog).toBeHidden()
  }
}

/** Returns the size of each stored image, such as "320x240". */
export const readImageSizes = (member: TestMember, imageKeys: string[]): Promise<string[]> =>
  Promise.all(
    imageKeys.map(async (key) => {
      const { width, height } = await sharp(await member.getMedia({ key })).metadata()
      return `${width}x${height}`
    }),
  )
