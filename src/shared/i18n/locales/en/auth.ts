export const auth = {
  tagline: 'From first contact to closing.',
  login: 'Sign in',
  register: 'Create account',
  name: 'Name',
  namePlaceholder: 'As you sign your messages',
  email: 'E-mail',
  emailPlaceholder: 'you@example.com',
  password: 'Password',
  newPassword: 'New password',
  passwordChanged: 'Password changed',
  or: 'or',
  appleFailed: 'Sign in with Apple did not work. Please try again.',
  signedInWithApple: 'Signed in with Apple',
  errors: {
    email_taken: 'This address already has an account. Please sign in.',
    invalid_credentials: 'The e-mail address or password is not correct.',
    invalid_reset_code:
      'This code is wrong or no longer valid. Check it, or send a new one.',
    incorrect_password: 'This is not your current password.',
  },
  expired: {
    title: 'Please sign in again',
    message: 'Your data and unsynced changes are kept.',
    remove: 'Remove data from this device',
    removePrompt: {
      title: 'Remove your data from this device?',
      message:
        'Unsynced changes, the assistant chat and the reminders are lost. Nothing is deleted from your account.',
      confirm: 'Remove data',
    },
  },
  forgot: {
    title: 'Forgot password?',
    message: 'We will e-mail you a code that lets you choose a new one.',
    send: 'Send code',
    hasCode: 'I already have a code',
  },
  reset: {
    title: 'Check your inbox',
    message:
      'If {{email}} has an account with a password, a code is on its way. It is valid for {{minutes}} minutes.',
    code: 'Code',
    codePlaceholder: '{{length}} digits',
    save: 'Save and sign in',
    resend: 'Send a new code',
    resent: 'New code requested. Only the latest one works.',
  },
  changePassword: {
    title: 'Change password',
    hint: 'Your other devices will be signed out.',
    current: 'Current password',
  },
  deletion: {
    title: 'Delete account',
    message:
      'Your account is deleted with everything in it, including notes, history and templates.',
    properties: 'Properties',
    contacts: 'Contacts',
    tasks: 'Tasks',
    subscription: {
      title: 'A subscription continues',
      message: 'If you pay for Premium, cancel it separately in the store.',
    },
    export: 'Export your data first',
    offline: 'You need a connection to delete your account.',
    prompt: {
      title: 'Delete your account for good?',
      message:
        'This cannot be undone. A subscription continues until you cancel it in the store.',
      confirm: 'Delete permanently',
    },
    done: 'Your account has been deleted',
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
