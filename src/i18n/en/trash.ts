export const trash = {
  title: 'Recently deleted',
  deleteText:
    'It moves to Recently deleted on this phone for {{days, number}} days.',
  deleteSynced: 'It leaves your other phones now.',
  note: 'Deleted entries stay here for {{days, number}} days, on this phone only.',
  empty: 'Nothing here',
  keptUntil: 'Kept until {{date}}',
  restore: 'Restore',
  restored: 'Entry restored',
  erase: 'Delete for good',
  eraseTitle: 'Delete for good?',
  eraseText: "Its text, deeds and verse are erased. This can't be undone.",
  noticeTitle: 'Your changes were kept',
  noticeText:
    'An entry that you had changed here was deleted on another phone. Your version is in Recently deleted.',
};
