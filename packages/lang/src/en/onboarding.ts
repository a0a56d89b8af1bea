export const onboarding = {
  title: 'Onboarding',
  steps: { profile: 'Profile', documents: 'Documents', terms: 'Terms' },
  profile: {
    title: 'Your details',
    description: '{{businessName}} needs these details before your first rental.',
    legalNameHint: 'As it appears on your ID.',
  },
  documents: {
    title: 'Your documents',
    description: 'Take a photo of each document. Only you and {{businessName}} can see them.',
  },
  terms: {
    title: 'Rental terms',
    description: 'Please read the terms of {{businessName}}.',
    acceptance: 'I have read and accept the terms',
    acceptanceRequired: 'Accept the terms to continue.',
    submit: 'Submit for review',
    accept: 'Accept terms',
    accepted: 'Terms accepted',
  },
  defaultTerms:
    'I confirm that my details and documents are correct.\n\nI will treat what I rent with care, return it on time, and report any damage or accident straight away.\n\nI will pay the agreed price by the due date.\n\n{{businessName}} may store my details and documents in order to manage my rentals.',
  browse: 'Browse items',
  notices: {
    unfinished: {
      title: 'Finish your onboarding',
      line: '{{businessName}} needs a few details before you can book. It only takes a few minutes.',
      action: 'Finish onboarding',
    },
    submitted: {
      title: 'Submitted for review',
      line: '{{businessName}} is checking your details. You will be notified of the result.',
      action: 'View onboarding',
    },
    rejected: {
      title: 'Your onboarding needs changes',
      line: 'Correct your details or documents, then submit again.',
      action: 'Correct and resubmit',
    },
    termsChanged: {
      title: 'New terms to accept',
      line: 'Please read and accept the current terms of {{businessName}}.',
      action: 'Read terms',
    },
    approved: {
      title: 'You are approved',
      line: '{{businessName}} has approved your onboarding.',
    },
  },
}
