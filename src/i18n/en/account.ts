export const account = {
  title: 'Account',
  guest: 'Guest',
  signIn: 'Sign in',
  signInWhy: 'Keep your diary on every phone',
  signInText: 'The entries on this phone come with you.',
  email: 'Email address',
  emailInvalid: 'Enter an address such as name@example.com.',
  sendCode: 'Email me a code',
  codeSent: 'We sent a six-digit code to {{email}}.',
  code: 'Code',
  codeInvalid: 'Enter the six digits from the email.',
  codeRefused: 'That code is wrong or has expired.',
  resend: 'Send a new code',
  resendIn: 'New code in {{seconds, number}} s',
  otherEmail: 'Use another address',
  haveCode: 'I have a code',
  continueWith: 'Continue with {{provider}}',
  refused: "That sign-in wasn't accepted. Try again, or use your email.",
  tooOften: 'Too many tries. Wait a while and try again.',
  unreachable:
    "Couldn't sign you in just now. Try again, or carry on as a guest.",
  signInAgain: 'Your sign-in has ended. Sign in again.',
  sync: 'Sync',
  status: {
    syncing: 'Syncing…',
    offline: 'Waiting for a connection',
    upToDate: 'Up to date',
    locked: 'Locked. Enter your recovery code.',
    undecryptable:
      "Some entries in your account couldn't be opened. The copies on this phone are unchanged.",
  },
  unsent_one: '{{count, number}} entry not synced yet',
  unsent_other: '{{count, number}} entries not synced yet',
  pending: 'Not synced yet',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutText:
    "Your diary leaves this phone and stays in your account. Anything that your account doesn't have yet stays hidden here until you sign in again.",
  delete: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteText:
    'Every entry is erased from our server and from this phone, for good. Export your diary first if you want to keep it.',
  deleteFailed:
    "The server didn't confirm, so nothing was erased from this phone. Try again.",
  whoCanRead:
    'Our server stores your diary encrypted, but holds the key and can read it, unless you turn on end-to-end encryption.',
  codeExhausted: 'Too many wrong tries. Ask for a new code.',
  addName: 'Add your name',
  problems: {
    unknown: "Couldn't sync. We'll keep trying.",
    futureDate:
      "An entry is dated over a year ahead. Correct this phone's date, and it will move to tonight.",
    nightFull:
      'One day has more entries than an account can hold. The rest stay on this phone.',
    accountFull:
      'Your account is full. New entries stay on this phone, so make a backup.',
    tooManyVersions:
      'An entry has too many other versions to sync. Open it and dismiss a few.',
  },
  signOutEncrypted:
    'You will need your recovery code to read your diary again.',
  ended: {
    title: 'Your sign-in has ended',
    text: "The account may have been deleted. Your entries are safe on this phone, but aren't syncing.",
    signIn: 'Sign in again with my entries',
    keep: 'Keep them as a guest',
    keepText:
      'Your entries stay on this phone only. They join the next account that signs in here.',
    erase: 'Erase them from this phone',
    eraseText:
      'Every entry is erased from this phone, for good. If the account is gone, this may be the only copy.',
  },
  transfer: {
    title: 'This is a different account',
    text: 'The entries on this phone were written under another sign-in. Add them to this account only if they are yours. Otherwise they stay hidden until their owner signs in here.',
    add: 'They are mine: add them',
    hide: 'Keep them hidden',
  },
  guestDiary: {
    title: 'Your diary is only on this phone',
    text: 'Sign in or make a backup, so that it outlasts the phone.',
  },
  damagedState: {
    title: 'Please check your settings',
    text: "Some of them were damaged on this phone, and we recovered what we could. Your saved entries weren't touched.",
  },
  load: {
    loading: 'Loading your diary…',
    failed:
      "Your diary couldn't be loaded from your account. Check your connection and try again.",
  },
  existing: {
    title: 'I already have a diary',
    signIn: 'Bring it from your account',
    ready: 'Welcome back. Check the details below, then begin.',
  },
};
