import { proposalAcceptanceSchema } from '@rentlark/contract'
import type { ProposedCharge } from '@rentlark/domain'
import { defineForm, useApi, useFormatter, useTranslation, type RelatedRecord } from '../..'
import { useMeterLabel } from '../inspections'

/** Each proposed charge with its calculation, and Accept, Edit and Waive. */
export const useProposalRecords = (bookingId: string, proposals: ProposedCharge[]): RelatedRecord[] => {
  const { t } = useTranslation()
  const { formatAmount, formatAmountInput, formatNumber } = useFormatter()
  const meter = useMeterLabel()
  const api = useApi()

  const describeProposal = (proposal: ProposedCharge): { label: string; lines: string[] } => {
    if (proposal.kind === 'late') {
      const count = proposal.dayCount
      return {
        label: t('handovers.proposals.late', { count }),
        lines: [`${t('common.dayCount', { count })} × ${formatAmount(proposal.dailyAmount)}`],
      }
    }
    const { itemName, usage, allowance, usagePrice } = proposal
    return {
      label: t('handovers.proposals.usage', { name: itemName.slice(0, 150) }),
      lines: [
        t('handovers.proposals.usageBasis', { meter, usage: formatNumber(usage), allowance: formatNumber(allowance) }),
        `${formatNumber(usage - allowance)} × ${formatAmount(usagePrice)}`,
      ],
    }
  }

  return proposals.map((proposal) => {
    const { key, amount } = proposal
    const { label, lines } = describeProposal(proposal)
    const successMessage = t('handovers.proposals.accepted')
    const form = defineForm({
      title: label,
      description: lines.join(' · '),
      submitLabel: t('handovers.proposals.accept'),
      schema: proposalAcceptanceSchema,
      initialValues: { amount: formatAmountInput(amount), label },
      fields: {
        amount: { type: 'amount', label: t('common.amount') },
        label: { type: 'text', label: t('handovers.proposals.label') },
      },
      toInput: (values, { parseAmount }) => ({ key, label: values.label, amount: parseAmount(values.amount) }),
      submit: (body) => api.acceptProposedCharge({ bookingId, body }),
      successMessage,
    })
    return {
      key,
      title: label,
      lines,
      trailingText: formatAmount(amount),
      actions: [
        {
          label: t('handovers.proposals.accept'),
          icon: 'approve',
          perform: () => api.acceptProposedCharge({ bookingId, body: { key, label, amount } }),
          successMessage,
        },
        { label: t('common.edit'), form },
        {
          label: t('handovers.proposals.waive'),
          confirmation: {
            title: t('handovers.proposals.waiveTitle', { label }),
            message: t('handovers.proposals.waiveMessage'),
          },
          perform: () => api.waiveProposedCharge({ bookingId, body: { key } }),
          successMessage: t('handovers.proposals.waived'),
        },
      ],
    }
  })
}
