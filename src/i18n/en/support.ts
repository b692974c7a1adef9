export const support = {
  title: 'You are not alone',
  text: "It sounds like you're carrying something very heavy. You matter, and you deserve care from a real person. Please talk to someone you trust tonight.",
  yourWords: 'What you wrote',
  kept: 'Kept on this phone until you discard it.',
  emergency: 'Emergency',
  allHours: 'All hours',
  hours: '{{from}} to {{to}}',
  hoursUnknown: 'Hours may vary',
  extension: 'extension {{extension}}',
  elsewhere:
    'If you might hurt yourself, call your local emergency number now.',
  dialFailed:
    "This device can't make calls. Please dial the number on a phone.",
};
