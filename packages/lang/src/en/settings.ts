export const settings = {
  profile: 'Profile',
  phoneHint: 'The businesses that you belong to can see this number.',
  profileSaved: 'Profile saved',
  preferences: 'Preferences',
  emailNotifications: 'Email notifications',
  emailNotificationsHint: 'Bookings, invoices, documents and expiry reminders.',
  businesses: 'Your businesses',
  activeBusiness: 'Current',
  account: 'Account',
  signOut: {
    label: 'Sign out',
    unsentTitle: { one: 'Sign out with {{count}} unsent upload?', other: 'Sign out with {{count}} unsent uploads?' },
    unsentMessage: 'Unsent reports and documents stay on this device, and are sent when you next sign in here.',
  },
  deletion: {
    label: 'Delete account',
    hint: 'You can delete your account once your bookings, invoices and incidents are settled.',
    title: 'Delete your account?',
    description:
      'This removes your sign-in, profile and documents from every business, and cancels your booking requests. Issued invoices stay with the business. It cannot be undone.',
    instruction: 'Type {{email}} to confirm.',
    done: 'Your account has been deleted',
  },
}
