export const book = {
  title: 'Kitap oluştur',
};
