import {
  agreementInputSchema,
  buildAgreementContent,
  describeAgreement,
  getTermsText,
  type AgreementText,
} from '@rentlark/contract'
import { isSignatureDrawn, type SignatureStroke } from '@rentlark/domain'
import { useEffect } from 'react'
import { useAppForm, useBusiness, useTranslation, type Action, type FormModel } from '../..'
import { useSubmitUpload } from '../uploads'
import type { HandoverFlow } from './use-handover-flow'

export interface AgreementForm extends FormModel {
  text: AgreementText
  terms: { title: string; text: string }
  secondaryActions: Action[]
}

/** Shows the agreement, and sends exactly what it showed with the signature through the upload queue. */
export const useAgreementForm = (flow: HandoverFlow): AgreementForm => {
  const { t, translateValue, language } = useTranslation()
  const { business, formatter } = useBusiness()
  const submitUpload = useSubmitUpload('agreement', null)
  const { booking, inspections } = flow
  const { termsVersion } = business
  const wording = { t, translateValue, formatter, addonName: business.industryAddon }
  const content = buildAgreementContent(booking, inspections, wording)

  const form = useAppForm({
    title: flow.title,
    description: flow.subtitle,
    submitLabel: t('handovers.agreement.sign'),
    schema: agreementInputSchema,
    initialValues: { strokes: [] as SignatureStroke[], signerName: booking.clientName, typedName: '', isTyped: false },
    fields: ({ isTyped }) => ({
      strokes: !isTyped && { type: 'signature', label: t('handovers.signature.label') },
      signerName: !isTyped && { type: 'text', label: t('handovers.signature.signerName') },
      isTyped: { type: 'checkbox', label: t('handovers.signature.isTyped') },
      typedName: isTyped && { type: 'text', label: t('handovers.signature.typedName') },
    }),
    toInput: ({ strokes, signerName, typedName, isTyped }) => ({
      bookingId: booking.id,
      // `validate` reports an empty typedName beside its own field.
      ...(isTyped ? { signerName: typedName.trim() || booking.clientName } : { signerName, strokes }),
      termsVersion,
      language,
      signedAt: Date.now(),
      content,
    }),
    validate: ({ strokes, typedName, isTyped }) => ({
      strokes: !isTyped && !isSignatureDrawn(strokes) && t('handovers.signature.required'),
      typedName: isTyped && !typedName.trim() && t('validation.required'),
    }),
    submit: async (input) => {
      await submitUpload(
        { ...input, images: [] },
        `${t('handovers.agreement.title')} · #${booking.number} · ${booking.clientName}`,
        () => flow.openStep('next'),
      )
    },
    isAvailableOffline: true,
    isDraftDisabled: true,
  })

  // A signature applies only to what was on the screen.
  const { setValue } = form.methods
  const shownText = JSON.stringify([termsVersion, content])
  useEffect(() => {
    setValue('strokes', [], { shouldDirty: true })
    setValue('typedName', '', { shouldDirty: true })
  }, [setValue, shownText])

  return {
    ...form,
    text: describeAgreement(content, wording),
    terms: { title: t('handovers.agreement.terms', { version: termsVersion }), text: getTermsText(t, business) },
    secondaryActions: flow.listStepActions('skip', form),
  }
}
