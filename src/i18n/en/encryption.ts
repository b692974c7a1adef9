export const encryption = {
  title: 'Encryption',
};
