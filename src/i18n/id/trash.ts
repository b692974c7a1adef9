export const trash = {
  title: 'Baru dihapus',
};
