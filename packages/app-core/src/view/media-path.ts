import { API_PREFIX, buildPath, ENDPOINTS } from '@rentlark/contract'

export type ImageSize = 'thumbnail' | 'full'

/** Returns the path of an image on the server. */
export const buildMediaPath = (key: string, size: ImageSize): string =>
  `${API_PREFIX}${buildPath(ENDPOINTS.getMedia.path, { key })}?size=${size}`
