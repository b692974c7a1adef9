export const backup = {
  title: 'Export and backup',
  text: {
    title: 'Text to read',
    detail:
      "Every entry with its dates, deeds and verse. It can't be restored.",
  },
  backup: {
    title: 'Backup to restore',
    detail: 'A file that brings your diary back on any phone.',
  },
  plain: 'Anyone who has the file can read it. Keep it somewhere private.',
  export: 'Export',
  empty: 'There are no entries to export yet.',
  restore: 'Restore a backup',
  restoreDetail: 'Adds what is missing, and keeps newer edits.',
  previewTitle: 'Restore this backup?',
  preview:
    'Entries to add: {{added, number}}\nReplaced by a newer edit: {{updated, number}}\nLeft as they are: {{kept, number}}',
  confirm: 'Restore',
  restored: 'Backup restored',
  nothingNew: 'This backup holds nothing newer than your diary.',
  problems: {
    tooLarge:
      'This file is over 100 MB, too large to be a backup. Nothing was changed.',
    foreign:
      "This isn't a Muhasabah Diary backup, which is a UTF-8 file ending in .json. Nothing was changed.",
    damaged:
      'This backup is cut off or damaged. Try another copy. Nothing was changed.',
    newer:
      'This backup is from a newer version. Update the app first. Nothing was changed.',
  },
  unreadable:
    "Couldn't read that file. A backup is UTF-8 text. Nothing was changed.",
};
