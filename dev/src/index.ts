import { parseArgs } from 'node:util'
import { runProcess } from '@rentlark/backend/setup/run-process'
import { TEST_LOGINS } from './demo'
import { INBOX_PATH } from './inbox'
import { startDevServer } from './server'

const { values: options } = parseArgs({ options: { lan: { type: 'boolean', default: false } } })

await runProcess(async () => {
  const server = await startDevServer(options.lan)
  const logins = Object.values(TEST_LOGINS).map(({ email, description }) => `  ${email.padEnd(26)}${description}`)
  console.log(`
Rentlark is running${options.lan ? ', open to everyone on this network' : ''}.

  Web app     ${server.url}
  Mail inbox  ${server.url}${INBOX_PATH}

Sign in with "Test accounts", or with any address and the code from the inbox.

${logins.join('\n')}

Press Ctrl-C to stop.
`)
  return server
})
