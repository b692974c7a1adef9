export const ramadan = {
  title: 'رمضانك',
};
