import { constants as zlibConstants } from 'node:zlib'
import { API_PREFIX, ApiError } from '@rentlark/contract'
import compression from 'compression'
import cookieParser from 'cookie-parser'
import cors from 'cors'
import express, { Router, type Express, type RequestHandler } from 'express'
import type { Context } from './context'
import { createErrorHandler } from './middlewares/error-handler'
import { createSecurityHeaders } from './middlewares/security-headers'
import { ROUTES } from './routes'

// A response below the threshold fits in TCP's initial congestion window, so it would not arrive sooner compressed.
const API_COMPRESSION: compression.CompressionOptions = {
  threshold: '12kb',
  level: zlibConstants.Z_BEST_SPEED,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
}

const preventCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store')
  next()
}

const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ApiError('not_found', `no endpoint matches this ${request.method} request`)
}

const createApiRouter = (createContext: () => Context): Router => {
  const { config } = createContext()
  const router = Router().use(createSecurityHeaders(config), preventCaching, cookieParser())
  if (config.allowedOrigins.length > 0) {
    router.use(cors({ origin: config.allowedOrigins, maxAge: 600 }))
  }
  for (const { method, path, handleRequest } of ROUTES) {
    router[method](path, (request, response) => handleRequest(createContext(), request, response))
  }
  return router.use(rejectUnknownRoute)
}

export const createApp = (createContext: () => Context, webApp: RequestHandler | null): Express => {
  const { config, logger } = createContext()
  const app = express().set('trust proxy', config.trustedProxyCount).disable('etag').disable('x-powered-by')
  app.use(API_PREFIX, compression(API_COMPRESSION), createApiRouter(createContext))
  if (webApp) {
    app.use(compression(), webApp)
  }
  return app.use(createErrorHandler(logger))
}
