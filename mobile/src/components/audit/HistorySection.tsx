import { useBusiness, useTranslation } from '@rentlark/app-core'
import { useRecordHistory, type AuditEntry } from '@rentlark/app-core/audit'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { createStylesHook } from '../../config/theme'
import { ActionButton } from '../ActionButton'
import { Caption } from '../Caption'
import { QueryView } from '../QueryView'
import { Section } from '../Section'

const EntryView = ({
  entry: { sentence, changes, time },
  isLast,
}: {
  entry: AuditEntry
  isLast: boolean
}): ReactNode => {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.markers}>
        <View style={styles.dot} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <Text variant="bodyMedium">
          {sentence.map(({ text, isName }, index) => (
            <Text key={index} variant="bodyMedium" style={isName && styles.name}>
              {text}
            </Text>
          ))}
        </Text>
        {changes.map(({ label, from, to }, index) => (
          <Text key={index} variant="bodyMedium" style={styles.secondary}>
            {t('common.labeledValue', { label, value: from === null ? '' : `${from} → ` })}
            <Text variant="bodyMedium">{to}</Text>
          </Text>
        ))}
        <Caption>{time}</Caption>
      </View>
    </View>
  )
}

const History = ({ recordId }: { recordId: string }): ReactNode => {
  const { t } = useTranslation()
  const query = useRecordHistory(recordId)
  return (
    <Section title={t('audit.history')}>
      <QueryView query={query}>
        {(entries) =>
          entries.length > 0 ? (
            <View role="list">
              {entries.map((entry, index) => (
                <EntryView key={entry.key} entry={entry} isLast={index === entries.length - 1} />
              ))}
            </View>
          ) : (
            <Caption>{t('audit.emptyHint')}</Caption>
          )
        }
      </QueryView>
      {query.hasNextPage && <ActionButton action={{ label: t('common.showMore'), perform: query.fetchNextPage }} />}
    </Section>
  )
}

/** Renders nothing for a client. */
export const HistorySection = ({ recordId }: { recordId: string }): ReactNode =>
  useBusiness().isManager && <History recordId={recordId} />

const useStyles = createStylesHook((palette) => ({
  entry: { flexDirection: 'row', gap: 12 },
  markers: { alignItems: 'center', gap: 4, paddingTop: 6 },
  dot: { width: 9, height: 9, borderRadius: 5, backgroundColor: palette.outline },
  connector: { flex: 1, width: 1, backgroundColor: palette.border },
  texts: { flex: 1, gap: 2 },
  spaced: { paddingBottom: 16 },
  name: { fontWeight: '600' },
  secondary: { color: palette.textSecondary },
}))
