import { DEFAULT_OVERDUE_REMINDER_DAYS, formatInvoiceNumber } from '@rentlark/domain'
import { useMemo } from 'react'
import { compact, useBusiness, useTranslation, type FormModel } from '../..'
import { listCurrencyOptions, listTimeZoneOptions } from '../auth'
import { useSectionForm } from './use-section-form'

export const useBusinessDetailsForm = (): FormModel => {
  const { t, locale } = useTranslation()
  const { name, email, phone, address, taxId, logoKey, timeZone, currency, isCurrencyFixed } = useBusiness().business
  const currencyOptions = useMemo(() => listCurrencyOptions(locale), [locale])
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(timeZone), [timeZone])

  return useSectionForm('details', {
    initialValues: {
      name,
      email: email ?? '',
      phone: phone ?? '',
      address,
      taxId: taxId ?? '',
      logoKeys: compact([logoKey]),
      timeZone,
      currency,
    },
    fields: {
      name: { type: 'text', label: t('auth.business.name'), autoComplete: 'organization' },
      email: {
        type: 'email',
        label: t('common.email'),
        hint: t('businessSettings.details.emailHint'),
        isOptional: true,
      },
      phone: { type: 'phone', label: t('common.phone'), isOptional: true },
      address: { type: 'multiline', label: t('clients.address'), rowCount: 3, isOptional: true },
      taxId: { type: 'text', label: t('pdf.taxId'), hint: t('pdf.taxIdHint'), isOptional: true },
      logoKeys: {
        type: 'images',
        label: t('pdf.logo'),
        hint: t('pdf.logoHint'),
        maxCount: 1,
        isUploadedDirectly: true,
        isOptional: true,
      },
      timeZone: {
        type: 'select',
        label: t('auth.business.timeZone'),
        hint: t('auth.business.timeZoneHint'),
        options: timeZoneOptions,
      },
      currency: {
        type: 'select',
        label: t('auth.business.currency'),
        hint: t(isCurrencyFixed ? 'errors.reasons.currency_fixed' : 'auth.business.currencyHint'),
        options: currencyOptions,
        isDisabled: isCurrencyFixed,
      },
    },
    toInput: ({ logoKeys, ...values }) => ({ ...values, logoKey: logoKeys[0] ?? null }),
  })
}

export const useTermsForm = (): FormModel => {
  const { t } = useTranslation()
  const { business } = useBusiness()
  const shownTerms = business.terms || t('onboarding.defaultTerms', { businessName: business.name })
  const hintKey = business.terms ? 'businessSettings.terms.versionHint' : 'businessSettings.terms.defaultHint'

  return useSectionForm('terms', {
    initialValues: { terms: shownTerms },
    fields: {
      terms: {
        type: 'multiline',
        label: t('businessSettings.terms.label'),
        hint: t(hintKey, { version: business.termsVersion }),
        rowCount: 12,
      },
    },
    // The unedited default is not stored, so that each client still reads it in their own language.
    toInput: ({ terms }) => ({ terms: terms.trim() === shownTerms ? business.terms : terms.trim() }),
    getConfirmation: ({ terms }) =>
      terms === business.terms
        ? null
        : {
            title: t('businessSettings.terms.publishTitle', { version: business.termsVersion + 1 }),
            message: t('businessSettings.terms.publishMessage'),
            confirmLabel: t('businessSettings.terms.publish'),
          },
  })
}

export const useInvoicingForm = (): FormModel => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const { transferInstructions, invoicePrefix, creditNotePrefix, paymentTermDays, overdueReminderDays } = business

  return useSectionForm('invoicing', {
    initialValues: {
      transferInstructions,
      invoicePrefix,
      creditNotePrefix,
      sendsReminders: overdueReminderDays > 0,
      overdueReminderDays: formatter.formatNumberInput(overdueReminderDays || DEFAULT_OVERDUE_REMINDER_DAYS),
      paymentTermDays: formatter.formatNumberInput(paymentTermDays),
    },
    fields: (values) => ({
      transferInstructions: {
        type: 'multiline',
        label: t('businessSettings.invoicing.transferInstructions'),
        hint: t('businessSettings.invoicing.transferInstructionsHint'),
        rowCount: 4,
        isOptional: true,
      },
      paymentTermDays: {
        type: 'integer',
        label: t('businessSettings.invoicing.paymentTerm'),
        hint: t('businessSettings.invoicing.paymentTermHint'),
        unit: t('businessSettings.invoicing.days'),
      },
      invoicePrefix: {
        type: 'text',
        label: t('businessSettings.invoicing.prefix'),
        hint: t('businessSettings.invoicing.prefixHint', {
          example: formatInvoiceNumber(values.invoicePrefix.trim(), 42),
        }),
        isOptional: true,
      },
      creditNotePrefix: { type: 'text', label: t('invoices.settings.creditNotePrefix') },
      sendsReminders: {
        type: 'switch',
        label: t('invoices.settings.reminders'),
        hint: t('invoices.settings.remindersHint'),
      },
      overdueReminderDays: values.sendsReminders && {
        type: 'integer',
        label: t('invoices.settings.reminderDays'),
        unit: t('businessSettings.invoicing.days'),
      },
    }),
    // An omitted field would mean "unchanged", so an empty one is reported as invalid.
    toInput: ({ sendsReminders, ...values }, { parseNumber }) => ({
      ...values,
      paymentTermDays: parseNumber(values.paymentTermDays) ?? NaN,
      overdueReminderDays: sendsReminders ? (parseNumber(values.overdueReminderDays) ?? NaN) : 0,
    }),
  })
}
