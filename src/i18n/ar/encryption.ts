export const encryption = {
  title: 'التشفير',
};
