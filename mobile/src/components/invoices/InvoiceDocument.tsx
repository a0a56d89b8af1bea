import { useNavigation, type DetailRow } from '@rentlark/app-core'
import { useInvoiceDocument } from '@rentlark/app-core/invoices'
import type { InvoiceDetail } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'
import { Divider, Text, TouchableRipple } from 'react-native-paper'
import { AmountList, Caption, Section, useTextLayout } from '..'
import { createStylesHook, RADIUS, TOUCH_TARGET } from '../../config/theme'

const MIN_FACT_WIDTH = 110
/** A longer fact, such as a date range, has a row of its own. */
const MAX_HALF_WIDTH_LENGTH = 14

interface LabelledValueProps {
  row: DetailRow
  variant: 'titleMedium' | 'bodyMedium'
  style?: ViewStyle
}

const LabelledValue = ({
  row: { label, text, secondaryText, route },
  variant,
  style,
}: LabelledValueProps): ReactNode => {
  const { navigate } = useNavigation()
  const styles = useStyles()
  const content = (
    <View style={styles.value}>
      <Caption>{label}</Caption>
      <Text variant={variant} style={route && styles.link}>
        {text}
      </Text>
      <Caption>{secondaryText}</Caption>
    </View>
  )
  return (
    <View style={style}>
      {route ? (
        <TouchableRipple role="link" onPress={() => navigate(route)}>
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
    </View>
  )
}

export const InvoiceDocument = ({ invoice }: { invoice: InvoiceDetail }): ReactNode => {
  const { title, parties, facts, lines, totals } = useInvoiceDocument(invoice)
  const factStyle = useTextLayout().getColumnStyle(MIN_FACT_WIDTH)
  const styles = useStyles()

  return (
    <Section title={title}>
      {parties.map((party) => (
        <LabelledValue key={party.label} row={party} variant="titleMedium" />
      ))}
      <View style={styles.facts}>
        {facts.map((fact) => (
          <LabelledValue
            key={fact.label}
            row={fact}
            variant="bodyMedium"
            style={(fact.text?.length ?? 0) > MAX_HALF_WIDTH_LENGTH ? styles.wideFact : factStyle}
          />
        ))}
      </View>
      <AmountList rows={lines} />
      <Divider />
      <AmountList rows={totals} />
    </Section>
  )
}

const useStyles = createStylesHook((palette) => ({
  value: { gap: 2, minHeight: TOUCH_TARGET },
  link: { color: palette.accent, fontWeight: '600' },
  wideFact: { width: '100%' },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginVertical: 4,
    padding: 12,
    paddingBottom: 8,
    borderRadius: RADIUS,
    backgroundColor: palette.surfaceVariant,
  },
}))
