export const ramadan = {
  title: 'Your Ramadan',
};
