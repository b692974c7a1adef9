export const book = {
  title: 'Make a book',
};
