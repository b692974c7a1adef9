export const trash = {
  title: 'Son silinenler',
};
