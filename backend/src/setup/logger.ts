import winston from 'winston'
import { unwrapQueryError } from '../db/errors'

export type Logger = winston.Logger

/** Writes one JSON object per line. */
export const createLogger = (level = 'info'): Logger =>
  winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  })

/** Returns the loggable fields of `error`: no query parameters, row values or email addresses. */
export const describeError = (error: unknown): { error: string; code?: string } => {
  const cause = unwrapQueryError(error) as NodeJS.ErrnoException | undefined
  return { error: String(cause?.stack ?? cause).replace(/[^\s/<(]+@[^\s>)]+/g, '[address]'), code: cause?.code }
}
