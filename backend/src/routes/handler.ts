import type { Readable } from 'node:stream'
import type { EndpointInput, EndpointName, EndpointOutput, EndpointParams, Endpoints } from '@rentlark/contract'
import type { Request, Response } from 'express'
import type { Context, MemberContext, UserContext } from '../context'
import type { IdempotentRequest } from '../middlewares/idempotency'
import type { UploadedFile } from '../middlewares/uploads'

/** The result of an endpoint that declares `download`. */
export interface Download {
  content: Buffer | Readable
  /** Makes the response an attachment. A PDF has the name too, but is shown inline. */
  fileName?: string
  /** The default is `no-store`. */
  cacheControl?: string
}

export type HandlerContext<Name extends EndpointName> = Endpoints[Name]['access'] extends 'public'
  ? Context
  : Endpoints[Name]['access'] extends 'user'
    ? UserContext
    : MemberContext

export interface HandlerInput<Name extends EndpointName> {
  params: EndpointParams<Name>
  query: EndpointOutput<Name, 'query'>
  body: EndpointOutput<Name, 'body'>
  file: Endpoints[Name] extends { upload: object } ? UploadedFile : undefined
  /** For what the endpoint table does not describe: cookies and the caller's IP address. */
  http: { request: Request; response: Response }
}

type HandlerResult<Name extends EndpointName> = Endpoints[Name] extends { download: string }
  ? Promise<Download>
  : Endpoints[Name] extends { response: object }
    ? Promise<EndpointInput<Name, 'response'>>
    : Promise<void>

/** A controller function. A mutation runs in one transaction. Fields that the response schema lacks are dropped. */
export type Handler<Name extends EndpointName> = (
  context: HandlerContext<Name>,
  input: HandlerInput<Name>,
) => HandlerResult<Name>

/** A mutation that first works outside any transaction, and then returns the step to run in one. */
export type StagedHandler<Name extends EndpointName> = (
  context: HandlerContext<Name>,
  input: HandlerInput<Name>,
  idempotentRequest?: IdempotentRequest,
) => Promise<(context: HandlerContext<Name>) => HandlerResult<Name>>
