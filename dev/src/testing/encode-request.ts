import { API_PREFIX, buildPath, ENDPOINTS, type EndpointName } from '@rentlark/contract'

/** The path parameters, `query`, `body` and `file` of a call, valid or not. */
export interface RequestInput {
  [parameter: string]: unknown
  query?: Record<string, unknown>
  body?: unknown
  file?: Blob
}

export interface EncodedRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  path: string
  headers: Record<string, string>
  body?: Buffer<ArrayBuffer>
}

const encodeBody = ({ body, file }: RequestInput): Response => {
  if (!file) {
    return Response.json(body ?? {})
  }
  const formData = new FormData()
  formData.append('file', file)
  return new Response(formData)
}

/** An array in `query` repeats its parameter. Without `token`, the request is anonymous. */
export const encodeRequest = async (
  name: EndpointName,
  input: RequestInput,
  token?: string,
): Promise<EncodedRequest> => {
  const { method, path } = ENDPOINTS[name]
  const query = new URLSearchParams(
    Object.entries(input.query ?? {}).flatMap(([key, value]) =>
      value === undefined ? [] : [value].flat().map((element): [string, string] => [key, String(element)]),
    ),
  )
  const content = method === 'get' || method === 'delete' ? undefined : encodeBody(input)
  return {
    method: method.toUpperCase() as EncodedRequest['method'],
    path: `${API_PREFIX}${buildPath(path, input)}?${query}`,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...Object.fromEntries(content?.headers ?? []) },
    body: content && Buffer.from(await content.arrayBuffer()),
  }
}
