import { getDocumentTypeName } from '@rentlark/contract'
import { listDistinctDocumentTypes, STANDARD_DOCUMENT_TYPES } from '@rentlark/domain'
import type { Translate } from '@rentlark/lang'
import type { Option } from '../..'

/** Returns `leadingTypes`, followed by the other standard types. */
export const listDocumentTypeOptions = (t: Translate, leadingTypes: readonly string[] = []): Option[] =>
  listDistinctDocumentTypes([...leadingTypes, ...STANDARD_DOCUMENT_TYPES]).map((type) => ({
    value: type,
    label: getDocumentTypeName(t, type),
  }))
