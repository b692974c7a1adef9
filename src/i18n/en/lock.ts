export const lock = {
  name: 'App lock',
  text: 'Opens with your fingerprint, face or passcode',
  unavailable:
    'Set a screen lock on your phone first. On Android, the app lock needs version 11 or later.',
  locked: 'Your diary is locked',
  unlock: 'Unlock',
};
