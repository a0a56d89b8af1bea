import type { RelatedRecord } from '@rentlark/app-core'
import { Fragment, type ReactNode } from 'react'
import { View } from 'react-native'
import { Divider } from 'react-native-paper'
import { RecordRow } from './RecordRow'

/** A short list that is not virtualized, for a `Section` with `isFlush`. */
export const RecordList = ({ records }: { records: RelatedRecord[] }): ReactNode => (
  <View role="list">
    {records.map((record, index) => (
      <Fragment key={record.key}>
        {index > 0 && <Divider />}
        <RecordRow record={record} menuActions={record.menuActions} />
      </Fragment>
    ))}
  </View>
)
