export const encryption = {
  title: 'Şifreleme',
};
