export const settings = {
  general: 'General',
  reflection: 'Reflection',
};
