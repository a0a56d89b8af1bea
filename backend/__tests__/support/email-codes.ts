import type { TestServer } from '@rentlark/dev/testing'

export const takeEmailCode = async (server: TestServer, email: string) =>
  /\b\d{8}\b/.exec((await server.takeMail(email)).text!)![0]
