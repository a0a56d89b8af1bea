import type { CardProcessor } from '@rentlark/backend/payment/card-processor'
import { startHttpServer } from '@rentlark/backend/setup/http-server'
import express from 'express'
import {
  CHECKOUT_ACTIONS,
  createInMemoryCardProcessor,
  type InMemoryCardProcessor,
} from '../payment-gateway/in-memory-card-processor'
import { renderCheckoutPage, renderUnknownCheckoutPage } from './checkout-page'

// Like a real processor's page, this one cannot be framed.
const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'X-Frame-Options': 'DENY',
}

export interface FakeCardProcessorOptions {
  /** The address to listen on, and the host of each checkout URL. The default is loopback. */
  host?: string
  /** The default is a free port. */
  port?: number
  lateSuccessDelayMs?: number
}

export type FakeCardProcessor = CardProcessor &
  Pick<InMemoryCardProcessor, 'checkouts' | 'submitCheckout'> & { url: string; stop: () => Promise<void> }

/** Starts a card processor that serves its own checkout page and charges nobody. */
export const startFakeCardProcessor = async ({
  host = '127.0.0.1',
  port = 0,
  lateSuccessDelayMs,
}: FakeCardProcessorOptions = {}): Promise<FakeCardProcessor> => {
  const app = express()
  const server = await startHttpServer(app, { host, port })
  const url = `http://${host}:${server.port}`
  const processor = createInMemoryCardProcessor({
    getCheckoutUrl: (paymentId) => `${url}/checkouts/${paymentId}`,
    lateSuccessDelayMs,
  })

  app.all('/checkouts/:paymentId', express.urlencoded(), (request, response) => {
    const checkout = processor.checkouts.get(request.params.paymentId)
    const action = CHECKOUT_ACTIONS.find((candidate) => candidate === request.body?.action)
    response.set(PAGE_HEADERS)
    if (!checkout) {
      response.status(404).send(renderUnknownCheckoutPage())
    } else if (action) {
      processor.submitCheckout(checkout.paymentId, action)
      response.redirect(303, checkout.returnUrl)
    } else {
      response.send(renderCheckoutPage(checkout))
    }
  })

  // The dev database outlives this process, so it can hold pending checkouts from before a restart.
  const reportCancelled = (): 'cancelled' => 'cancelled'
  return {
    ...processor,
    getCheckoutStatus: (input) => processor.getCheckoutStatus(input).catch(reportCancelled),
    cancelCheckout: (input) => processor.cancelCheckout(input).catch(reportCancelled),
    url,
    stop: server.stop,
  }
}
