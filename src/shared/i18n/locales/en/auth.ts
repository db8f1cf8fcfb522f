export const auth = {
  tagline: 'From first contact to closing.',
  login: 'Sign in',
  register: 'Create account',
  name: 'Name',
  namePlaceholder: 'As you sign your messages',
  email: 'E-mail',
  emailPlaceholder: 'you@example.com',
  password: 'Password',
  emailTaken: 'This address already has an account. Please sign in.',
  invalidCredentials: 'The e-mail address or password is not correct.',
  expired: {
    title: 'Please sign in again',
    message: 'Your data and unsynced changes are kept.',
  },
  account: 'Account',
  signOut: 'Sign out',
  signOutPrompt: {
    title: 'Sign out?',
    message:
      'Your data stays in your account. The assistant chat and the reminders are removed from this device.',
    unsynced_one: '{{count}} change has not been synced and will be lost.',
    unsynced_other: '{{count}} changes have not been synced and will be lost.',
    confirmUnsynced: 'Sign out anyway',
  },
};
