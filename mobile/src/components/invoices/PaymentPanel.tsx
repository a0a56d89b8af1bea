import type { InvoicePaymentModel, TransferInstructions } from '@rentlark/app-core/payments'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { ActionButton, Caption, NoticeView, Section } from '..'
import { createStylesHook, RADIUS } from '../../config/theme'
import { LargeAmount } from './LargeAmount'

const TransferDetails = ({ description, details }: TransferInstructions): ReactNode => {
  const styles = useStyles()
  return (
    <View style={styles.stack}>
      <Text variant="bodyMedium">{description}</Text>
      {details.map(({ label, text, copyAction }) => (
        <View key={label} role="group" aria-label={label} style={styles.detail}>
          <View style={styles.detailHeader}>
            <View style={styles.detailLabel}>
              <Caption>{label}</Caption>
            </View>
            <ActionButton action={copyAction} variant="text" />
          </View>
          <Text variant="titleSmall" selectable>
            {text}
          </Text>
        </View>
      ))}
    </View>
  )
}

/** The buttons are here and not in the screen's footer, so that their result appears right beside them. */
export const PaymentPanel = ({ payment }: { payment: InvoicePaymentModel }): ReactNode => {
  const styles = useStyles()
  return (
    <Section title={payment.title}>
      <View style={styles.balance}>
        <LargeAmount amount={payment.balance} />
        <Text variant="bodyMedium" style={payment.isOverdue ? styles.overdueText : styles.dueText}>
          {payment.dueText}
        </Text>
      </View>
      <NoticeView notice={payment.notice} />
      {payment.transferInstructions && <TransferDetails {...payment.transferInstructions} />}
      {payment.actions.length > 0 && (
        <View style={styles.stack}>
          {payment.actions.map((action) => (
            <ActionButton key={action.label} action={action} />
          ))}
        </View>
      )}
    </Section>
  )
}

const useStyles = createStylesHook((palette) => ({
  balance: { marginTop: -8 },
  dueText: { color: palette.textSecondary },
  overdueText: { color: palette.tones.danger.text },
  stack: { gap: 8 },
  detail: { paddingHorizontal: 12, paddingBottom: 12, borderRadius: RADIUS, backgroundColor: palette.surfaceVariant },
  detailLabel: { flex: 1, paddingVertical: 8 },
  detailHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -12,
    marginBottom: -6,
  },
}))
