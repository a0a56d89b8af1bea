import { API_PREFIX } from '@rentlark/contract'
import type { CookieOptions, Request, Response } from 'express'
import type { Config } from '../config/settings'
import { SESSION_LIFETIME_MS } from '../services/session-tokens.service'

const COOKIE_NAME = 'rentlark_session'

const getCookieOptions = ({ publicUrl }: Config): CookieOptions => ({
  httpOnly: true,
  sameSite: 'lax',
  secure: publicUrl.startsWith('https:'),
  path: API_PREFIX,
})

export const readSessionCookie = (request: Request): string | undefined => {
  const value: unknown = request.cookies[COOKIE_NAME]
  return typeof value === 'string' ? value : undefined
}

export const writeSessionCookie = (config: Config, response: Response, token: string): void => {
  response.cookie(COOKIE_NAME, token, { ...getCookieOptions(config), maxAge: SESSION_LIFETIME_MS })
}

export const clearSessionCookie = (config: Config, response: Response): void => {
  response.clearCookie(COOKIE_NAME, getCookieOptions(config))
}

/** Whether a page of the web app sent `request`. A page of another site cannot set either header. */
export const isSameOriginRequest = ({ publicUrl }: Config, request: Request): boolean =>
  request.get('Origin') === publicUrl || request.get('Sec-Fetch-Site') === 'same-origin'
