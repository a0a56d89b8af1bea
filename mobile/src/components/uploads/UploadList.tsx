import { useTranslation, type UploadKind } from '@rentlark/app-core'
import { useUploadList, type UploadRow } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { createStylesHook, GUTTER } from '../../config/theme'
import { ActionBar } from '../ActionBar'
import { Caption } from '../Caption'
import { Icon } from '../Icon'
import { Section } from '../Section'
import { StatusChips } from '../StatusChip'
import { UploadProgress } from './UploadProgress'

const UploadItem = ({ row }: { row: UploadRow }): ReactNode => {
  const styles = useStyles()
  return (
    <View role="listitem" style={styles.item}>
      <Icon name={row.icon} />
      <View style={styles.content}>
        <View>
          <Text variant="titleMedium">{row.title}</Text>
          {row.lines.map((line) => (
            <Caption key={line}>{line}</Caption>
          ))}
        </View>
        <StatusChips badges={[row.badge]} />
        <UploadProgress label={row.badge.label} fraction={row.progress} />
        {row.failureMessage ? (
          <Text variant="bodyMedium" style={styles.failure}>
            {row.failureMessage}
          </Text>
        ) : null}
        <ActionBar actions={row.actions} />
      </View>
    </View>
  )
}

/** The unsent entries of `kind` in this business, or all of them. Renders nothing if there are none. */
export const UploadList = ({ kind }: { kind?: UploadKind }): ReactNode => {
  const { t } = useTranslation()
  const rows = useUploadList(kind)
  return (
    rows.length > 0 && (
      <Section title={t('uploads.unsent')} description={t('uploads.explanation')} isFlush>
        <View role="list">
          {rows.map((row) => (
            <UploadItem key={row.key} row={row} />
          ))}
        </View>
      </Section>
    )
  )
}

const useStyles = createStylesHook((palette) => ({
  item: { flexDirection: 'row', gap: 12, padding: GUTTER, borderTopWidth: 1, borderColor: palette.border },
  content: { flex: 1, gap: 8 },
  failure: { color: palette.tones.danger.text },
}))
