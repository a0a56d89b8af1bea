import { acceptsIdempotencyKey, ENDPOINTS, isMutation, type Endpoint, type EndpointName } from '@rentlark/contract'
import type { Request, Response } from 'express'
import type { Context, MemberContext } from '../context'
import { runTransaction } from '../db/transaction'
import { authorizeRequest } from '../middlewares/authentication'
import {
  findStoredResponse,
  IDEMPOTENCY_HEADER,
  identifyRequest,
  runOncePerKey,
  type IdempotentRequest,
} from '../middlewares/idempotency'
import { readRequestInput } from '../middlewares/request-input'
import type { Download, Handler, HandlerContext, HandlerInput, StagedHandler } from './handler'
import { sendDownload, sendJson, serializeResult } from './responses'

/** One route under the API prefix. */
export interface RouteBinding extends Pick<Endpoint, 'method' | 'path'> {
  handleRequest: (context: Context, request: Request, response: Response) => Promise<void>
}

/** An authorized and validated request. */
interface Call<Name extends EndpointName> {
  endpoint: Endpoint
  context: HandlerContext<Name>
  input: HandlerInput<Name>
  idempotentRequest: IdempotentRequest | undefined
  serialize: (result: unknown) => string
}

const acceptCall = async <Name extends EndpointName>(
  name: Name,
  baseContext: Context,
  request: Request,
  response: Response,
): Promise<Call<Name>> => {
  const endpoint: Endpoint = ENDPOINTS[name]
  const context = await authorizeRequest(baseContext, endpoint, request)
  const input = await readRequestInput(endpoint, request, response)
  const { membership } = context as Partial<MemberContext>
  const key = acceptsIdempotencyKey(endpoint) && request.get(IDEMPOTENCY_HEADER)
  return {
    endpoint,
    context: context as HandlerContext<Name>,
    input: { ...input, http: { request, response } } as HandlerInput<Name>,
    idempotentRequest: key ? await identifyRequest(context as MemberContext, key, name, input) : undefined,
    serialize: (result) => serializeResult(endpoint, membership?.role, result),
  }
}

/** Runs `mutate` and stores the idempotency key in one transaction. Returns the response body. */
const commitCall = <Name extends EndpointName>(
  { endpoint, context, idempotentRequest, serialize }: Call<Name>,
  mutate: (context: HandlerContext<Name>) => Promise<unknown>,
): Promise<string> =>
  runTransaction(context, (transaction) => {
    const run = async (): Promise<string> => serialize(await mutate(transaction))
    return idempotentRequest ? runOncePerKey(transaction, idempotentRequest, run, endpoint.secretField) : run()
  })

/** Binds a row of the endpoint table to its controller function. */
export const bindEndpoint = <Name extends EndpointName>(name: Name, handler: Handler<NoInfer<Name>>): RouteBinding => {
  const endpoint: Endpoint = ENDPOINTS[name]
  const handleRequest: RouteBinding['handleRequest'] = async (context, request, response) => {
    const call = await acceptCall(name, context, request, response)
    if (isMutation(endpoint)) {
      sendJson(response, endpoint, await commitCall(call, (transaction) => handler(transaction, call.input)))
    } else if (endpoint.download) {
      await sendDownload(response, endpoint.download, (await handler(call.context, call.input)) as Download)
    } else {
      sendJson(response, endpoint, call.serialize(await handler(call.context, call.input)))
    }
  }
  return { method: endpoint.method, path: endpoint.path, handleRequest }
}

/** Binds a mutation that has slow or separately committed work to do before its transaction. */
export const bindStagedEndpoint = <Name extends EndpointName>(
  name: Name,
  handler: StagedHandler<NoInfer<Name>>,
): RouteBinding => {
  const endpoint: Endpoint = ENDPOINTS[name]
  const handleRequest: RouteBinding['handleRequest'] = async (context, request, response) => {
    const call = await acceptCall(name, context, request, response)
    const storedBody = call.idempotentRequest && (await findStoredResponse(context, call.idempotentRequest))
    sendJson(
      response,
      endpoint,
      storedBody ?? (await commitCall(call, await handler(call.context, call.input, call.idempotentRequest))),
    )
  }
  return { method: endpoint.method, path: endpoint.path, handleRequest }
}
