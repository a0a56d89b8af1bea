import { format } from 'node:util'
import { afterEach, expect, jest } from '@jest/globals'

// react-native-drawer-layout reads this export when it is imported.
const IGNORED_MESSAGE = /^InteractionManager has been deprecated/

const messages: string[] = []

for (const methodName of ['error', 'warn'] as const) {
  jest.spyOn(console, methodName).mockImplementation((...values) => {
    const message = format(...values)
    if (!IGNORED_MESSAGE.test(message)) {
      messages.push(new Error(message).stack ?? message)
    }
  })
}

/** Removes and returns the console's errors and warnings so far. Any that remain after a test fail it. */
export const takeConsoleMessages = (): string[] => messages.splice(0)

afterEach(() => expect(takeConsoleMessages()).toEqual([]))
