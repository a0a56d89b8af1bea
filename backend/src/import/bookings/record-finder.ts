import { groupByKey } from '../collections'
import { getMatchKey, indexExportedRecords } from '../matching'

/** A client or an item that a booking row can name. */
export interface NamedRecord {
  id: string
  name: string
  /** The email or the code. */
  key: string | null
  /** The legal name, or the add-on's identifier. */
  alias: string | null
  archivedAt: number | null
}

/** `text` is a key, a name or an alias. `key` comes from a column of its own. */
export interface RecordReference {
  text: string
  key: string | undefined
  exportedId: string | undefined
}

export interface RecordFinder<Stored> {
  listCandidates: (reference: RecordReference) => Stored[]
  /** Returns the record that was exported as archived, and creates it if the business lacks it. */
  restoreRecord: (exportedId: string, createRecord: (id: string) => Stored) => Stored
  unsavedRecords: Stored[]
}

/** Removes accents, spaces, hyphens and apostrophes. Other punctuation counts, since "1.5 t" is not "15 t". */
const getLooseKey = (text: string | null): string | undefined =>
  getMatchKey(text)
    ?.normalize('NFD')
    .replace(/(?<=\d)[ -]+(?=\d)/g, '/')
    .replace(/[\u0300-\u036f]|[ '’-]/g, '') || undefined

/** Returns those of several `candidates` that pass `isPreferred`, or all if none does. */
const narrowCandidates = <Stored>(candidates: Stored[], isPreferred: (candidate: Stored) => boolean): Stored[] =>
  candidates.length > 1 && candidates.some(isPreferred) ? candidates.filter(isPreferred) : candidates

export const createRecordFinder = <Stored extends NamedRecord>(
  businessId: string,
  records: Stored[],
): RecordFinder<Stored> => {
  const { findRecord, allocateId } = indexExportedRecords(businessId, records)
  const listedRecords = records.filter(({ archivedAt }) => archivedAt === null)
  const recordsByKey = groupByKey(listedRecords, ({ key }) => getMatchKey(key))
  const recordsByName = groupByKey(listedRecords, ({ name }) => getMatchKey(name))
  const recordsByAlias = groupByKey(listedRecords, ({ alias }) => getMatchKey(alias))
  const keylessRecordsByName = groupByKey(listedRecords, ({ key, name }) => (key ? undefined : getMatchKey(name)))
  // Another sheet types "AB12 CDE" as "ab12cde", and "Zoë O’Neil" as "Zoe O'Neil".
  const recordsByLooseName = groupByKey(listedRecords, ({ name }) => getLooseKey(name))
  const recordsByLooseAlias = groupByKey(listedRecords, ({ alias }) => getLooseKey(alias))
  const findByAlias = (alias: string): Stored[] | undefined =>
    recordsByAlias.get(alias) ?? recordsByLooseAlias.get(getLooseKey(alias) ?? '')
  const restoredRecords = new Map<string, Stored>()
  const unsavedRecords: Stored[] = []

  return {
    unsavedRecords,
    listCandidates: (reference) => {
      const text = getMatchKey(reference.text) ?? ''
      const key = getMatchKey(reference.key)
      const hasName = ({ name }: Stored): boolean => getMatchKey(name) === text
      const exportedRecord = findRecord(reference.exportedId)
      // The id counts only while the cells still name its record, so that an edit of them takes effect.
      if (
        exportedRecord?.archivedAt === null &&
        hasName(exportedRecord) &&
        (!key || key === getMatchKey(exportedRecord.key))
      ) {
        return [exportedRecord]
      }
      return key
        ? narrowCandidates(recordsByKey.get(key) ?? findByAlias(key) ?? keylessRecordsByName.get(text) ?? [], hasName)
        : (recordsByKey.get(text) ??
            recordsByName.get(text) ??
            findByAlias(text) ??
            recordsByLooseName.get(getLooseKey(text) ?? '') ??
            [])
    },
    restoreRecord: (exportedId, createRecord) => {
      let record = findRecord(exportedId) ?? restoredRecords.get(exportedId)
      if (!record) {
        record = createRecord(allocateId(exportedId))
        restoredRecords.set(exportedId, record)
        unsavedRecords.push(record)
      }
      return record
    },
  }
}
