export const ramadan = {
  title: 'Ramazanın',
};
