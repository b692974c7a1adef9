export const ramadan = {
  title: 'Ramadanmu',
};
