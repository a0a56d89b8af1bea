import { LIMITS } from '@rentlark/domain'
import * as z from 'zod'
import { MEMBERS, type EndpointGroup } from '../endpoint'
import { idSchema } from '../fields'

export const mediaEndpoints = {
  uploadMedia: {
    method: 'post',
    path: '/media',
    access: MEMBERS,
    query: z.object({ businessId: idSchema }),
    upload: { maxBytes: LIMITS.imageBytes },
    response: z.object({ key: z.string() }),
    status: 201,
  },
  /** Authorized by the caller's role in the image's business, and by the record that it is attached to. */
  getMedia: {
    method: 'get',
    path: '/media/:key',
    access: 'user',
    apiKeyScope: 'read',
    query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
    download: 'image/jpeg',
  },
} as const satisfies EndpointGroup
