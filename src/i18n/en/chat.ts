export const chat = {
  title: "Tonight's reflection",
  progress: 'Reply {{replies, number}} of {{limit, number}}',
  duration: 'About five minutes',
  finish: 'Finish',
  reply: 'Write a reply',
  send: 'Send',
  waiting: 'Waiting for a reply',
  writing: 'Writing your entry…',
  writeEntry: 'Write my entry',
  turnFailed: "Couldn't get a reply. Your words are kept.",
  closeFailed: "Couldn't write your entry — try again.",
  busy: "We can't answer right now. Your words are kept; try again a little later.",
  discard: 'Discard reflection',
  discardTitle: 'Discard this reflection?',
  discardText:
    "The conversation is erased from this phone. It doesn't use up a session.",
};
