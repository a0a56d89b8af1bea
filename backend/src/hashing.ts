import { createHash } from 'node:crypto'

/** Returns the base64url SHA-256 digest. It has no salt, so it protects a stored secret only if that is long and random. */
export const hashText = (text: string): string => createHash('sha256').update(text).digest('base64url')
