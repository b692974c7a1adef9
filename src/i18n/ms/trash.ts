export const trash = {
  title: 'Baru dipadam',
};
