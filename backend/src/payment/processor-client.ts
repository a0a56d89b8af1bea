import { ApiError } from '@rentlark/contract'
import { CHECKOUT_STATUSES } from '@rentlark/domain'
import * as z from 'zod'
import type { Context } from '../context'
import { describeError } from '../setup/logger'
import type { CardProcessor } from './card-processor'

// Three attempts fit into the 30-second request timeout of the apps.
const PROCESSOR_TIMEOUT_MS = 8000

const statusSchema = z.enum(CHECKOUT_STATUSES)
const finalStatusSchema = statusSchema.exclude(['pending'])
const referenceSchema = z.object({ providerRef: z.string().min(1) })
const checkoutSchema = referenceSchema.extend({ checkoutUrl: z.url({ protocol: /^https?$/ }) })

/** Returns the context's processor. A call that throws, exceeds `timeoutMs` or has an invalid result throws 503. */
export const createProcessorClient = (
  { cardProcessor, logger }: Pick<Context, 'cardProcessor' | 'logger'>,
  timeoutMs = PROCESSOR_TIMEOUT_MS,
): CardProcessor => {
  if (!cardProcessor) {
    throw new ApiError('card_payments_unavailable', 'setting CARD_PROCESSOR_MODULE is not set')
  }

  const callProcessor = async <Result>(schema: z.ZodType<Result>, call: () => Promise<unknown>): Promise<Result> => {
    let timer: NodeJS.Timeout | undefined
    const timeout = new Promise((_resolve, reject) => {
      timer = setTimeout(() => reject(new Error(`timeout of ${timeoutMs} ms exceeded`)), timeoutMs)
    })
    try {
      return schema.parse(await Promise.race([call(), timeout]))
    } catch (error) {
      logger.warn('card processor call failed', describeError(error))
      throw new ApiError('service_unavailable', 'the card processor is unavailable; retry later', {
        reason: 'card_processor_failed',
      })
    } finally {
      clearTimeout(timer)
    }
  }

  return {
    createCheckout: (input) => callProcessor(checkoutSchema, () => cardProcessor.createCheckout(input)),
    getCheckoutStatus: (input) => callProcessor(statusSchema, () => cardProcessor.getCheckoutStatus(input)),
    cancelCheckout: (input) => callProcessor(finalStatusSchema, () => cardProcessor.cancelCheckout(input)),
    createRefund: (input) => callProcessor(referenceSchema, () => cardProcessor.createRefund(input)),
  }
}
