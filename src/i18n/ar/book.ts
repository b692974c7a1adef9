export const book = {
  title: 'إنشاء كتاب',
};
