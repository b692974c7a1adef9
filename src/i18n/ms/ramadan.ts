export const ramadan = {
  title: 'Ramadan anda',
};
