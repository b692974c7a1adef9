export const trash = {
  title: 'Recently deleted',
};
