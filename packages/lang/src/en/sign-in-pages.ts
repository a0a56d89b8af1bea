export const signInPages = {
  confirmation: {
    title: 'Sign in to the Rentlark app?',
    account: 'The app on this device will get access to this account:',
    warning: 'Continue only if you have just started signing in from the Rentlark app.',
    confirm: 'Continue to the app',
  },
  expired: {
    title: 'This sign-in has expired',
    message:
      'It was already used, or it took too long. If you use the phone app, close this page and start again there.',
    restart: 'Sign in again',
  },
}
