export const support = {
  title: 'You are not alone',
  text: "It sounds like you're carrying something very heavy. You matter, and you deserve care from a real person. Please talk to someone you trust tonight.",
  yourWords: 'What you wrote',
  kept: 'Kept on this phone until you discard it.',
};
