export const backup = {
  title: 'Backup and import',
  text: {
    title: 'Text to read',
    detail:
      "Every entry with its dates, deeds and verse. It can't be restored.",
  },
  backup: {
    title: 'Backup to restore',
    detail: 'Brings your diary, settings and fasting record back on any phone.',
  },
  plain: 'Anyone who has the file can read it. Keep it somewhere private.',
  export: 'Export',
  empty: 'There are no entries to export yet.',
  tooLargeToExport:
    'Your diary is too large for a backup, which holds up to 100 MB. Export it as text instead.',
  restore: 'Restore or import',
  restoreDetail: 'A backup, or a file from Day\u00A0One, Journey or Daylio',
  reading: {
    busy: 'Reading the file…',
    failed:
      "Couldn't open that file. Check that it has finished downloading and that your phone has room for a copy. Nothing was changed.",
  },
  writing: {
    busy: 'Adding to your diary…',
    failed:
      "Couldn't save everything. Your phone's storage may be full. Pick the file again to add the rest.",
  },
  entries_one: '{{count, number}} entry',
  entries_other: '{{count, number}} entries',
  dates: '{{from}} to {{to}}',
  previewTitle: 'Restore this backup?',
  outcomes: {
    added: 'To add',
    updated: 'To merge with your copy',
    unchanged: 'Already in your diary',
  },
  choices: {
    deleted: 'Bring back deleted entries',
    damaged: 'Repair damaged entries',
    preferences: "Use the backup's settings",
  },
  preferences: 'Such as your name, country and daily goal',
  observance: 'Its excused days and fasts to make up are added to yours.',
  confirm: 'Restore',
  restored: 'Backup restored',
  nothingNew: 'This backup holds nothing newer than your diary.',
  import: {
    titles: {
      dayOne: 'Import from Day One',
      journey: 'Import from Journey',
      daylio: 'Import from Daylio',
    },
    split: 'Long entries split into parts',
    leftBehind: 'Left behind',
    omissions: {
      present: 'Imported before',
      media: 'Photos and other attachments',
      textless: 'Entries with no text',
      unreadable: 'Entries with a damaged date or text',
      future: 'Entries dated over a year ahead',
      dayFull: 'Entries past {{limit, number}} on one day',
    },
    textOnly:
      'Words, dates and stars come over. Tags, places and weather do not.',
    notesOnly: 'Notes and their dates come over. Moods and activities do not.',
    confirm: 'Import',
    done: 'Entries imported',
    nothingNew: 'This file has nothing to add to your diary.',
  },
  problems: {
    empty: 'This file is empty. Export or download it again.',
    foreign:
      "This isn't a Muhasabah Diary backup, a Day One JSON export, a Journey zip or a Daylio CSV export.",
    damaged: 'This file is cut off or damaged. Try another copy.',
    encoding:
      "This file's text isn't saved as UTF-8. Pick the original, or save it again as UTF-8.",
    encrypted:
      "This zip has a password or a kind of compression that the app can't open. Unzip it and pick the file inside.",
    mixed:
      'This zip holds several different diaries. Unzip it and pick one at a time.',
    newer: 'This backup is from a newer version. Update the app first.',
    oldDaylio:
      'This file is from an old Daylio and has no full dates. Update Daylio and export again.',
    missingColumn:
      'This Daylio file is missing its “full_date” or “note” column. Export from Daylio again.',
    badRow:
      'Row {{row, number}} is cut off, or has a stray quote mark or an extra cell. Correct it, or export from Daylio again.',
    badDate:
      'Row {{row, number}} has “{{value}}” where a date such as 2024-12-31 should be. A spreadsheet may have changed it. Export from Daylio again.',
    tooLarge:
      'This file holds over 100 MB of text, which is more than the app can read. Export fewer years at a time.',
    archiveTooLarge:
      'This zip is over 2 GB. Export without photos, or fewer years at a time.',
    entryTooLarge:
      'One entry in this file is over 4 MB, which is more than the app can read.',
    tooManyEntries:
      'This file would take your diary past {{limit, number}} entries.',
  },
  unchanged: 'Nothing was changed.',
};
