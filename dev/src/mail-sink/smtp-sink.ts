import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { simpleParser, type ParsedMail } from 'mailparser'
import { SMTPServer } from 'smtp-server'

export interface ReceivedMail extends ParsedMail {
  /** The envelope's addresses. */
  recipients: string[]
}

/** An SMTP server on loopback that keeps what it receives. */
export interface SmtpSink {
  url: string
  /** Oldest first. */
  messages: ReceivedMail[]
  /** While true, the sink answers each message with a temporary failure. */
  setFailing: (isFailing: boolean) => void
  /** Leaves each message to `address` unanswered, and its connection busy, until the returned function is called. */
  blockRecipient: (address: string) => () => void
  stop: () => Promise<void>
  /** After `stop`, listens again at the same address. */
  restart: () => Promise<void>
}

export const startSmtpSink = async (): Promise<SmtpSink> => {
  const messages: ReceivedMail[] = []
  const recipientBlocks = new Map<string, Promise<unknown>>()
  let shouldFail = false

  const startListening = async (port: number): Promise<SMTPServer> => {
    const smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onMailFrom: (_address, _session, respond) =>
        respond(shouldFail ? Object.assign(new Error('Try again later'), { responseCode: 451 }) : undefined),
      onRcptTo: ({ address }, _session, respond) =>
        void Promise.resolve(recipientBlocks.get(address)).then(() => respond()),
      onData: (stream, { envelope }, respond) => {
        simpleParser(stream).then((mail) => {
          messages.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) })
          respond()
        }, respond)
      },
    })
    // A sender that exits resets its pooled connections.
    smtpServer.on('error', () => undefined)
    await once(smtpServer.listen(port, '127.0.0.1'), 'listening')
    return smtpServer
  }

  let currentServer = await startListening(0)
  const { port } = currentServer.server.address() as AddressInfo
  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    setFailing: (isFailing) => (shouldFail = isFailing),
    blockRecipient: (address) => {
      const block = new AbortController()
      recipientBlocks.set(address, once(block.signal, 'abort'))
      return () => block.abort()
    },
    stop: () => new Promise((resolve) => currentServer.close(resolve)),
    restart: async () => {
      currentServer = await startListening(port)
    },
  }
}
