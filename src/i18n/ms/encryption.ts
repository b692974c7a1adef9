export const encryption = {
  title: 'Penyulitan',
};
