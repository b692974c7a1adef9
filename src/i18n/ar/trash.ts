export const trash = {
  title: 'المحذوفة مؤخرًا',
};
