export const lock = {
  name: 'App lock',
  text: 'Opens with your fingerprint, face or passcode',
  unavailable: 'Set a screen lock on your phone first.',
  locked: 'Your diary is locked',
  unlock: 'Unlock',
};
