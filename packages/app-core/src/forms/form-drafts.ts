import { DAY_MS } from '@rentlark/domain'
import { nanoid } from 'nanoid'
import type { FieldValues } from 'react-hook-form'
import type { UploadFile } from '../api'
import type { Platform } from '../runtime/platform'
import { createLocalImage, type LocalImage } from '../uploads/upload-entry'

const DRAFT_MAX_AGE_MS = 7 * DAY_MS

/** The edited fields of one form. This is a stored format. */
interface Draft {
  formKey: string
  savedAt: number
  values: FieldValues
  /** The images that JSON cannot hold, in the order of their fields' values. */
  images: { fieldName: string; fileName: string }[]
}

interface OpenForm {
  formKey: string
  getEditedValues: () => FieldValues
}

/** Keeps the input of the forms that are open when a session expires, for the same user's next session. */
export interface FormDrafts {
  /** Returns the unregister function. */
  registerForm: (form: OpenForm) => () => void
  /** Reads the open forms synchronously. Resolves to whether any input was stored. Never rejects. */
  saveDrafts: (userId: string) => Promise<boolean>
  /** Removes a draft and resolves to its values, or to null if there is none. Never rejects. */
  takeDraft: (userId: string, formKey: string) => Promise<FieldValues | null>
  /** Never rejects. */
  deleteDrafts: (userId: string) => Promise<unknown>
}

const isBlobImageList = (value: unknown): value is LocalImage[] =>
  Array.isArray(value) && value.some((element: Partial<LocalImage> | null) => element?.file instanceof Blob)

/** Drafts are stored, because a provider sign-in unloads the web app. */
export const createFormDrafts = ({ storage, imageStore, tabs, serverUrl }: Platform): FormDrafts => {
  const openForms = new Set<OpenForm>()
  let lastUpdate: Promise<unknown> = Promise.resolve()

  /** Applies `update` atomically across tabs, and deletes the images of removed drafts. Resolves to false on failure. */
  const updateDrafts = (userId: string, update: (drafts: Draft[]) => Draft[] | Promise<Draft[]>): Promise<boolean> => {
    const key = `rentlark:drafts:${serverUrl}:${userId}`
    const applyUpdate = async (): Promise<boolean> => {
      const storedDrafts = JSON.parse((await storage.getItem(key)) ?? '[]') as Draft[]
      const drafts = await update(storedDrafts.filter(({ savedAt }) => Date.now() - savedAt < DRAFT_MAX_AGE_MS))
      const removedImages = storedDrafts.flatMap((draft) => (drafts.includes(draft) ? [] : draft.images))
      await Promise.all(removedImages.map(({ fileName }) => imageStore.deleteImage(fileName)))
      if (drafts.length > 0) {
        await storage.setItem(key, JSON.stringify(drafts))
      } else if (storedDrafts.length > 0) {
        await storage.removeItem(key)
      }
      return true
    }
    const result = lastUpdate.then(() => tabs?.runExclusively(key, applyUpdate) ?? applyUpdate()).catch(() => false)
    lastUpdate = result
    return result
  }

  const saveDraft = async (userId: string, { formKey, getEditedValues }: OpenForm): Promise<boolean> => {
    const editedFields = Object.entries(getEditedValues())
    const draft: Draft = { formKey, savedAt: Date.now(), values: {}, images: [] }
    const files = new Map<string, UploadFile>()
    for (const [fieldName, value] of editedFields) {
      const images = isBlobImageList(value) ? value : []
      draft.values[fieldName] = images.length > 0 ? [] : value
      for (const { file } of images) {
        const fileName = `draft-${nanoid()}.jpg`
        files.set(fileName, file)
        draft.images.push({ fieldName, fileName })
      }
    }
    // The draft is stored before its images, so that a crash leaves no image that nothing refers to.
    const isStored =
      editedFields.length > 0 &&
      (await updateDrafts(userId, (drafts) => [...drafts.filter((other) => other.formKey !== formKey), draft]))
    if (isStored) {
      await Promise.allSettled([...files].map(([fileName, file]) => imageStore.saveImage(fileName, file)))
    }
    return isStored
  }

  const loadValues = async ({ values, images }: Draft): Promise<FieldValues> => {
    for (const { fieldName, fileName } of images) {
      const file = await imageStore.readImage(fileName)
      if (file) {
        values[fieldName] = [...values[fieldName], createLocalImage(file)]
      }
    }
    return values
  }

  return {
    registerForm: (form) => {
      openForms.add(form)
      return () => void openForms.delete(form)
    },
    saveDrafts: async (userId) =>
      (await Promise.all([...openForms].map((form) => saveDraft(userId, form)))).includes(true),
    takeDraft: async (userId, formKey) => {
      let values: FieldValues | null = null
      await updateDrafts(userId, async (drafts) => {
        const draft = drafts.find((candidate) => candidate.formKey === formKey)
        values = draft ? await loadValues(draft) : null
        return drafts.filter((other) => other !== draft)
      })
      return values
    },
    deleteDrafts: (userId) => updateDrafts(userId, () => []),
  }
}
