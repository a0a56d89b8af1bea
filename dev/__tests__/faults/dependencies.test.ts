import { rename, rm, writeFile } from 'node:fs/promises'
import type { ServerResponse } from 'node:http'
import { json } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'
import { expect, test } from '@jest/globals'
import { startHttpServer } from '@rentlark/backend/setup/http-server'
import { runMaintenanceStatement } from '@rentlark/dev/database'
import { createInMemoryCardProcessor } from '@rentlark/dev/payment-gateway'
import { createIssuedInvoice, createItem, uploadTestImage, waitUntil } from '@rentlark/dev/testing'
import { startCluster, type Cluster } from '../support/cluster'
import { checkInvariants } from '../support/invariants'
import { startWorkload } from '../support/workload'

const UNAVAILABLE = { status: 503, code: 'service_unavailable' }

const issueInvoice = async ({ manager, client }: Cluster) => {
  const item = await createItem(manager)
  const booking = await manager.createBooking({
    body: { clientId: client.id, itemId: item.id, start: '2131-01-01', end: '2131-01-04', confirm: true },
  })
  return createIssuedInvoice(manager, { bookingId: booking.id })
}

test('answers 503 while the database is down, and recovers from dropped connections', async () => {
  const cluster = await startCluster()
  const { databaseUrl } = cluster.deployment
  const databaseName = new URL(databaseUrl).pathname.slice(1)
  const dropConnections = () =>
    runMaintenanceStatement(
      databaseUrl,
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${databaseName}' and usename = current_user`,
    )
  const workload = await startWorkload(cluster)

  for (let dropCount = 0; dropCount < 20; dropCount++) {
    await workload.waitForProgress()
    await dropConnections()
  }
  await runMaintenanceStatement(databaseUrl, `alter database ${databaseName} allow_connections false`)
  await dropConnections()
  await expect(cluster.directManager.getHealth()).rejects.toMatchObject(UNAVAILABLE)
  await expect(cluster.directManager.listBookings()).rejects.toMatchObject(UNAVAILABLE)
  await expect(cluster.directManager.requestEmailCode({ body: { email: 'carl@example.test' } })).rejects.toMatchObject(
    UNAVAILABLE,
  )
  await runMaintenanceStatement(databaseUrl, `alter database ${databaseName} allow_connections true`)

  await workload.waitForProgress()
  await workload.verifyResult()
  expect(await Promise.all(cluster.replicas.map((replica) => replica.stop()))).toEqual([0, 0])
})

test('accepts writes while the mail server is down, and sends their mail once it is back', async () => {
  const cluster = await startCluster()
  const { smtpSink } = cluster.deployment
  await smtpSink.stop()

  const { number } = await issueInvoice(cluster)
  await waitUntil('a failed mail job', () =>
    cluster.replicas.some((replica) => replica.getOutput().includes('job failed')),
  )
  await smtpSink.restart()

  await waitUntil(
    'the confirmation and the invoice',
    () => smtpSink.messages.filter(({ recipients }) => recipients.includes(cluster.client.email!)).length === 2,
    60_000,
  )
  expect((await checkInvariants(cluster.manager)).invoices).toMatchObject([{ number, status: 'issued' }])
})

test('answers 503 while the card processor times out, and then records the payment once', async () => {
  const processor = createInMemoryCardProcessor()
  const unansweredResponses: ServerResponse[] = []
  let isAnswering = false
  // The processor always performs the call; only its answer is lost.
  const processorServer = await startHttpServer(
    async (request, response) => {
      const result = await processor[request.url!.slice(1) as 'createCheckout']((await json(request)) as never)
      if (isAnswering) {
        response.end(JSON.stringify(result))
      } else {
        unansweredResponses.push(response)
      }
    },
    { host: '127.0.0.1', port: 0 },
  )
  try {
    const cluster = await startCluster({
      environment: {
        CARD_PROCESSOR_MODULE: fileURLToPath(new URL('remote-card-processor.mjs', import.meta.url)),
        TEST_PROCESSOR_URL: `http://127.0.0.1:${processorServer.port}`,
      },
    })
    const { manager, directManager } = cluster
    const { id: invoiceId } = await issueInvoice(cluster)

    await expect(directManager.createPaymentIntent({ body: { invoiceId } })).rejects.toMatchObject(UNAVAILABLE)
    isAnswering = true
    const { id: intentId } = await manager.createPaymentIntent({ body: { invoiceId } })
    processor.submitCheckout(intentId, 'pay')
    isAnswering = false
    await expect(directManager.confirmPaymentIntent({ intentId })).rejects.toMatchObject(UNAVAILABLE)
    isAnswering = true

    await waitUntil(
      'the reconciliation job',
      async () => (await manager.getInvoice({ invoiceId })).status === 'paid',
      180_000,
    )
    expect((await checkInvariants(manager)).payments).toMatchObject([
      { id: intentId, amount: 15_000, status: 'succeeded' },
    ])
    expect(processor.checkouts.size).toBe(1)
  } finally {
    isAnswering = true
    unansweredResponses.forEach((response) => response.destroy())
    await processorServer.stop()
  }
})

test('answers 503 while the media directory cannot be written, and accepts the upload afterwards', async () => {
  const { deployment, manager, directManager } = await startCluster()
  const { mediaDirectory } = deployment
  const earlierKey = await uploadTestImage(manager)
  // A file in place of the directory fails for root too, unlike a permission change.
  await rename(mediaDirectory, `${mediaDirectory}.detached`)
  await writeFile(mediaDirectory, '')

  await expect(uploadTestImage(directManager)).rejects.toMatchObject(UNAVAILABLE)
  await createItem(directManager)
  await rm(mediaDirectory)
  await rename(`${mediaDirectory}.detached`, mediaDirectory)

  expect(await manager.getMedia({ key: await uploadTestImage(directManager) })).toEqual(
    await manager.getMedia({ key: earlierKey }),
  )
  await checkInvariants(manager)
})
