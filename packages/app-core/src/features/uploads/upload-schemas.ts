import { documentInputSchema, incidentInputSchema, inspectionInputSchema } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import * as z from 'zod'
import type { LocalImage } from '../..'

const imagesSchema = z.array(z.custom<LocalImage>())
const reportImages = { images: imagesSchema.max(LIMITS.reportImageCount) }

/** The schema of each queued form: the request's own, with local `images` in place of `imageKeys`. */
export const UPLOAD_SCHEMAS = {
  document: documentInputSchema
    .omit({ imageKeys: true })
    .extend({ images: imagesSchema.min(1).max(LIMITS.documentImageCount) }),
  incident: incidentInputSchema.omit({ imageKeys: true }).extend(reportImages),
  inspection: inspectionInputSchema.omit({ imageKeys: true }).extend(reportImages),
}
