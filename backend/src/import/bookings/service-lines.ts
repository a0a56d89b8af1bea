import { randomUUID } from 'node:crypto'
import { bookingServicesInputSchema, validateInput } from '@rentlark/contract'
import { resolveLineTax, type ServiceLine, type TaxRules } from '@rentlark/domain'
import type { ServiceOptionRow } from '../../models/services.model'
import { groupByKey } from '../collections'
import type { IssueLog } from '../issue-log'
import { getMatchKey } from '../matching'
import { formatServices, type BookingData } from './booking-data'
import type { BookingEntry } from './booking-rows'

const QUANTITY = /^(\d+) ?[x×*] ?| [x×*] ?(\d+)$| \((\d+)\)$/i

type Service = Omit<ServiceOptionRow, 'searchText'>
type ExportedService = NonNullable<BookingData['services']>[number]
type NewLine = Omit<ServiceLine, 'id'>

export interface ServiceResolver {
  /** Returns the lines that `entry` lists, or `currentLines` if it lists none. A current line keeps its price. */
  resolveServices: (entry: BookingEntry, currentLines: ServiceLine[]) => ServiceLine[]
  newServices: Service[]
}

export const createServiceResolver = (
  businessId: string,
  services: Service[],
  taxRules: TaxRules,
  issues: IssueLog,
): ServiceResolver => {
  const servicesByName: Map<string | undefined, Service[]> = groupByKey(services, ({ name }) => getMatchKey(name))
  const newServices: Service[] = []

  const findListedService = (name: string): Service | undefined =>
    servicesByName.get(getMatchKey(name.trim()))?.find(({ archivedAt }) => archivedAt === null)

  /** Reads "Child seat", "2 x Child seat" or "Child seat x2". */
  const parseService = (text: string): NewLine | undefined => {
    const exactService = findListedService(text)
    const service = exactService ?? findListedService(text.trim().replace(QUANTITY, ''))
    const qty = exactService ? 1 : Number(QUANTITY.exec(text.trim())?.slice(1).find(Boolean))
    return (
      service && {
        serviceId: service.id,
        name: service.name,
        qty,
        price: service.price,
        per: service.per,
        ...resolveLineTax(taxRules, service.taxRateId),
      }
    )
  }

  /** A name can contain a separator, so text is split only where it is not a name. Unknown names stay text. */
  const parseServices = (
    text: string,
    [separator, ...otherSeparators]: string[] = ['\n', ';', ',', '+'],
  ): (NewLine | string)[] => {
    const line = parseService(text)
    if (line || !separator) {
      return [line ?? text.trim()].filter(Boolean)
    }
    return text.split(separator).flatMap((part) => parseServices(part, otherSeparators))
  }

  const restoreServices = (exportedServices: ExportedService[]): NewLine[] => {
    const lines: NewLine[] = []
    for (const { name, qty, price, per, taxRate = 0, taxName = null } of exportedServices) {
      const namedServices = servicesByName.get(getMatchKey(name)) ?? []
      const candidates = namedServices.filter(({ id }) => lines.every(({ serviceId }) => serviceId !== id))
      let service = candidates.find((candidate) => candidate.price === price && candidate.per === per) ?? candidates[0]
      if (!service) {
        service = { id: randomUUID(), businessId, name, price, per, taxRateId: null, archivedAt: null }
        servicesByName.set(getMatchKey(name), [...namedServices, service])
        newServices.push(service)
      }
      lines.push({ serviceId: service.id, name, qty, price, per, taxRate, taxName })
    }
    return lines
  }

  const resolveServices: ServiceResolver['resolveServices'] = (
    { row, input: { services: text }, lines: [firstLine] },
    currentLines,
  ) => {
    if (!text || text === formatServices(currentLines)) {
      return currentLines
    }
    const exportedServices = firstLine?.input.data?.services
    const results =
      exportedServices && text === formatServices(exportedServices)
        ? restoreServices(exportedServices)
        : parseServices(text)
    const unknownName = results.find((result) => typeof result === 'string')
    if (unknownName) {
      issues.add(row, {
        path: 'services',
        code: 'invalid',
        reason: 'unknown_record',
        message: `service ${unknownName} was not found`,
      })
    }
    const lines = results.filter((result) => typeof result !== 'string')
    const [issue] = validateInput(bookingServicesInputSchema, lines).issues ?? []
    if (issue) {
      issues.add(row, { ...issue, path: 'services' })
      return currentLines
    }
    return lines.map((line) => ({
      id: randomUUID(),
      ...line,
      ...currentLines.find(({ serviceId }) => serviceId === line.serviceId),
      qty: line.qty,
    }))
  }

  return { resolveServices, newServices }
}
