import { expect, test } from '@jest/globals'
import { ENDPOINTS, isMutation, type Endpoint, type EndpointName } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import { encodeRequest, type EncodedRequest, type RequestInput } from '@rentlark/dev/testing'
import fc from 'fast-check'
import * as z from 'zod'
import {
  createScenario,
  ENDPOINT_NAMES,
  getSample,
  listValues,
  replaceValue,
  sendEncodedRequest,
  setUpScenarioServer,
} from './support/endpoint-samples'

// For a longer search: FUZZ_SEED=2 FUZZ_VALUE_COUNT=100 npm run test:node -- malformed-input
const SEED = Number(process.env.FUZZ_SEED ?? 1)
const VALUE_COUNT = Number(process.env.FUZZ_VALUE_COUNT ?? 2)

const server = setUpScenarioServer()

type JsonSchema = z.core.JSONSchema.JSONSchema

const encodeCursor = (...values: string[]) => Buffer.from(values.join('\0')).toString('base64url')

const NIL_ID = '00000000-0000-0000-0000-000000000000'
const TEXTS = [
  '',
  ' ',
  '0',
  '%_\\',
  `'"; --`,
  '{{count}} <b>',
  '=1+1',
  '__proto__',
  'constructor',
  '\ufdfa'.repeat(50),
  '🚐\u202e\u0301\r\n\t',
  '99999999999999999999',
]
const MALFORMED_VALUES = [
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  '\0',
  '\ud800',
  'x'.repeat(6000),
  '2031-02-30',
  '0000-01-01',
  '9999-12-31',
  [],
  [null],
  ['a', 'b'],
  {},
  { length: 1e9 },
]
const CURSORS = ['x', 'infinity', '-1', '1e400', '9'.repeat(30)].flatMap((value) =>
  [[value], [value, value], [value, NIL_ID], [value, value, NIL_ID]].flatMap((values) => [
    encodeCursor(...values),
    `0.${encodeCursor(...values)}`,
  ]),
)
const RAW_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"id":1}}',
  '['.repeat(50_000) + ']'.repeat(50_000),
  '--x\r\n\r\n',
]
const HEADERS: Record<string, string>[] = [
  { 'content-type': 'text/plain' },
  { 'content-type': 'application/json; charset=unknown' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': 'multipart/mixed; boundary=x' },
  { 'content-encoding': 'gzip' },
  { 'idempotency-key': 'ÿ'.repeat(255) },
  { 'idempotency-key': 'x'.repeat(256) },
  { authorization: 'Bearer a.b.c' },
  { authorization: 'Bearer rlk_' },
  { authorization: '', cookie: 'rentlark_session=j:{"a":1}' },
]

/** Returns the values at the limits of what `schema` accepts, which reach the code behind the validation. */
const listExtremeValues = (schema: JsonSchema, sampleValue: unknown): unknown[] => {
  const { type, format, minimum = 0, maximum, maxLength = 200, maxItems = 1000 } = schema
  const alternatives = schema.anyOf ?? schema.oneOf
  if (alternatives) {
    return alternatives.flatMap((alternative) => listExtremeValues(alternative, sampleValue))
  }
  if (schema.enum) {
    return schema.enum
  }
  const dates = [LIMITS.minDate, LIMITS.maxDate, '2032-02-29', '2041-03-11']
  const numbers = [minimum, maximum, 0, 1e-4, LIMITS.amount, ...dates.map(Date.parse)]
  const valuesByType: Record<string, unknown[]> = {
    array: [[], Array(maxItems).fill([sampleValue].flat()[0])],
    boolean: [true, false],
    date: dates,
    integer: numbers,
    number: numbers,
    object: [{}, JSON.parse('{"__proto__": "x", "constructor": "x"}')],
    string: [...TEXTS, '車'.repeat(maxLength), ...dates.slice(0, 2)],
    uuid: [NIL_ID, String(sampleValue).toUpperCase()],
  }
  return valuesByType[format ?? String(type)] ?? [null]
}

/** Returns the schema of every field, nested ones included, by its dot-separated path. */
const listFields = (schema: JsonSchema, path: string): [path: string, schema: JsonSchema][] => [
  ...(schema.anyOf ?? schema.oneOf ?? []).flatMap((alternative) => listFields(alternative, path)),
  ...Object.entries({ ...schema.properties, ...(schema.items && { 0: schema.items }) } as Record<
    string,
    JsonSchema
  >).flatMap(([key, field]): [string, JsonSchema][] => [
    [`${path}.${key}`, field],
    ...listFields(field, `${path}.${key}`),
  ]),
]

/** One change to a valid request. */
interface Variant {
  description: string
  changeInput?: (input: RequestInput) => RequestInput
  changeRequest?: (request: EncodedRequest) => EncodedRequest
}

const listVariants = async (name: EndpointName, sample: RequestInput): Promise<Variant[]> => {
  const endpoint: Endpoint = ENDPOINTS[name]
  const sampleValues = new Map(listValues(sample))
  // The values of one endpoint do not depend on the others.
  let seed = SEED + fc.hash(name)
  const pickElements = <Element>(elements: Element[]): Element[] => {
    const length = Math.min(VALUE_COUNT, elements.length)
    return fc
      .sample(fc.shuffledSubarray(elements, { minLength: length, maxLength: length }), { seed: seed++, numRuns: 1 })
      .flat(1) as Element[]
  }
  const varyValue = (path: string, values: unknown[]): Variant[] =>
    pickElements(values).map((value) => ({
      description: `${path} = ${fc.stringify(value).slice(0, 60)}`,
      changeInput: (input) => replaceValue(input, path, value),
    }))

  const fields = (['query', 'body'] as const).flatMap((part) =>
    endpoint[part] ? listFields(z.toJSONSchema(endpoint[part], { io: 'input', unrepresentable: 'any' }), part) : [],
  )
  const content = new Uint8Array((await sample.file?.arrayBuffer()) ?? new ArrayBuffer(0))
  const files = fc.sample(fc.tuple(fc.nat(content.length), fc.uint8Array(), fc.nat(content.length)), {
    seed,
    numRuns: 5 * VALUE_COUNT,
  })

  return [
    ...fields.flatMap(([path, schema]) => [
      ...varyValue(path, MALFORMED_VALUES),
      ...varyValue(path, path === 'query.cursor' ? CURSORS : listExtremeValues(schema, sampleValues.get(path))),
    ]),
    ...[...endpoint.path.matchAll(/:(\w+)/g)].flatMap(([, parameter = '']) =>
      varyValue(parameter, [NIL_ID, '\0', 'null', '%', 'x'.repeat(3000)]),
    ),
    ...(endpoint.upload ? files : []).map(([end, bytes, start]): Variant => ({
      description: `file with bytes ${bytes.join()} in place of ${end} to ${start}`,
      changeInput: (input) => ({ ...input, file: new Blob([content.slice(0, end), bytes, content.slice(start)]) }),
    })),
    ...pickElements(endpoint.method === 'get' ? [] : RAW_BODIES).map((body): Variant => ({
      description: `body ${body.slice(0, 30)}`,
      changeRequest: (request) => ({ ...request, body: Buffer.from(body) }),
    })),
    ...pickElements(HEADERS).map((headers): Variant => ({
      description: `headers ${JSON.stringify(headers).slice(0, 60)}`,
      changeRequest: (request) => ({ ...request, headers: { ...request.headers, ...headers } }),
    })),
  ]
}

test.each(ENDPOINT_NAMES)(
  '%s answers malformed and extreme input without a server error',
  async (name) => {
    const {
      roles: [role = 'client'],
      prepareInput,
    } = getSample(name)
    const prepareCall = async () => {
      const scenario = await createScenario(server)
      return { input: await prepareInput(scenario, role), token: scenario[role].token, hasChangedState: false }
    }
    let call = await prepareCall()
    const sendVariant = async ({ changeInput, changeRequest }: Variant) => {
      const request = await encodeRequest(name, changeInput?.(call.input) ?? call.input, call.token)
      // A download that fails after its headers ends with a connection reset.
      const { status } = await sendEncodedRequest(server, changeRequest?.(request) ?? request).catch(() => ({
        status: 500,
      }))
      call.hasChangedState ||= status < 300 && isMutation(ENDPOINTS[name])
      return status
    }

    const failures: string[] = []
    for (const variant of await listVariants(name, call.input)) {
      let status = await sendVariant(variant)
      // An earlier success can have used up the sample, whose refusal would hide the variant's effect.
      if (call.hasChangedState && [409, 410].includes(status)) {
        call = await prepareCall()
        status = await sendVariant(variant)
      }
      if (status >= 500) {
        failures.push(`${variant.description}: status ${status}`)
      }
    }

    expect(failures).toEqual([])
  },
  30_000 * VALUE_COUNT,
)
