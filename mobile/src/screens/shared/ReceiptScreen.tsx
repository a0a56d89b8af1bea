import { useTranslation } from '@rentlark/app-core'
import { usePayment, useReceipt } from '@rentlark/app-core/payments'
import type { Payment } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Divider, Text } from 'react-native-paper'
import { DetailList, Icon, QueryView, Screen, Section } from '../../components'
import { LargeAmount } from '../../components/invoices/LargeAmount'
import { usePalette } from '../../config/theme'

const ReceiptView = ({ payment }: { payment: Payment }): ReactNode => {
  const receipt = useReceipt(payment)
  const colors = usePalette().tones[receipt.tone]

  return (
    <Screen title={receipt.title} actions={receipt.actions} menuActions={receipt.menuActions}>
      <Section>
        <View style={styles.summary}>
          <View style={[styles.icon, { backgroundColor: colors.background }]}>
            <Icon name={receipt.icon} size={32} color={colors.text} />
          </View>
          <Text role="heading" variant="titleMedium" style={styles.headline}>
            {receipt.headline}
          </Text>
          <LargeAmount amount={receipt.amount} />
        </View>
        <Divider />
        <DetailList rows={receipt.rows} />
      </Section>
    </Screen>
  )
}

export const ReceiptScreen = (): ReactNode => {
  const { t } = useTranslation()
  return (
    <QueryView query={usePayment()} title={t('payments.payment')}>
      {(payment) => <ReceiptView payment={payment} />}
    </QueryView>
  )
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: 16 },
  icon: { marginBottom: 16, padding: 12, borderRadius: 28 },
  headline: { textAlign: 'center' },
})
