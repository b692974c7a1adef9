export const book = {
  title: 'Buat buku',
};
