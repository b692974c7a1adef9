export const encryption = {
  title: 'Enkripsi',
};
