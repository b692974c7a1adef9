export const encryption = {
  title: 'Encryption',
  setting: 'End-to-end encryption',
  states: {
    off: 'Off',
    on: 'On',
    locked: 'Needs your recovery code',
  },
  heading: 'Only you can read it',
  explanation:
    'Your saved entries are locked on this phone before they go to your account.',
  offerTitle: 'Make it yours alone',
  offerText: 'With end-to-end encryption, not even we can read your diary.',
  setUp: 'Set it up',
  code: 'Your recovery code',
  codeUse: 'It opens your diary on a new phone.',
  copy: 'Copy',
  copied: 'Code copied',
  saveFile: 'Save as file',
  warning:
    'If you lose both this phone and this code, no one can bring your diary back, not even us.',
  notCovered:
    'Not covered: dates, sizes, stars, and the chat, which the AI must read and our server never keeps.',
  turnOn: 'Turn on encryption',
  confirmTitle: 'Have you saved the code?',
  confirmLabel: 'The last four characters of your saved code',
  confirmWrong:
    "That isn't how this code ends. Close this and save the code again.",
  confirm: 'I have saved it',
  encrypting:
    'Encrypting the diary in your account. You can keep using the app.',
  paused: "Encryption isn't finished. It continues when this phone can sync.",
  done: 'Encryption is on.',
  showCode: 'Show my recovery code',
  lockedTitle: 'Your diary is locked',
  lockedText:
    'It is encrypted end to end. Enter your recovery code once to open it on this phone.',
  enterCode: 'Enter the code',
  otherPhone:
    'A phone that already opens your diary can show the code in Settings, under End-to-end encryption.',
  unlock: 'Open my diary',
  problems: {
    length:
      'The code has {{length, number}} letters and digits. One is missing or extra.',
    typo: 'There is a typo in this code. Check each character.',
    otherKey: "The code is typed correctly, but it isn't this diary's code.",
  },
  lost: 'I have neither the code nor such a phone',
  resetTitle: 'Start over?',
  resetText:
    'The locked diary is erased from your account for good, even if you find the code later. Your other phones are signed out, and encryption is turned off. Entries that you can read on this phone stay, and go to your account.',
  reset: 'Erase and start over',
};
