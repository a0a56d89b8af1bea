import type { Page } from '@playwright/test'
import type { TestServer } from '@rentlark/dev/testing'

/** Returns the code of the next sign-in mail to `email`. */
export const takeEmailCode = async (server: TestServer, email: string): Promise<string> =>
  /\b\d{8}\b/.exec((await server.takeMail(email, /sign-in code|Anmeldecode/)).text ?? '')![0]

export const requestEmailCode = async (page: Page, email: string): Promise<void> => {
  await page.getByLabel('Email address').fill(email)
  await page.getByRole('button', { name: 'Email me a code' }).click()
}

export const submitEmailCode = async (page: Page, code: string): Promise<void> => {
  await page.getByLabel('Sign-in code').fill(code)
  await page.getByRole('button', { name: 'Sign in', exact: true }).click()
}

/** Signs in from the Sign-in page. */
export const signInWithEmailCode = async (page: Page, server: TestServer, email: string): Promise<void> => {
  await requestEmailCode(page, email)
  await submitEmailCode(page, await takeEmailCode(server, email))
}
