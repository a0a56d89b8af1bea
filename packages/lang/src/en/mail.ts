export const mail = {
  emailCode: {
    subject: 'Your Rentlark sign-in code',
    body: 'Enter this code to sign in. It is valid for {{minutes}} minutes.',
    footer: 'If you did not ask for a code, you can ignore this email. Never share the code with anyone.',
  },
}
