const DESCRIPTIONS = {
  empty: 'The file is empty',
  foreign: 'The file is not in a supported diary format',
  damaged: 'The file is truncated or damaged',
  encoding: 'The text encoding is not UTF-8',
  encrypted:
    'The zip archive is encrypted or has an unsupported compression method',
  mixed: 'The zip archive holds several backups, or files of several apps',
  newer: 'The backup has a newer format version',
  oldDaylio: 'The Daylio file has the layout of 2018; export it again',
  missingColumn: 'The Daylio file lacks its full_date or note column',
  badRow: 'A CSV row has unbalanced quotes or the wrong number of cells',
  badDate: 'A full_date value is not a YYYY-MM-DD date',
  tooLarge: 'The text exceeds FILE_LIMITS.textBytes',
  archiveTooLarge: 'The zip archive exceeds FILE_LIMITS.archiveBytes',
  entryTooLarge: 'An entry exceeds FILE_LIMITS.itemLength',
  tooManyEntries: 'The entries exceed LIMITS.accountEntries',
};

export type FileProblem = keyof typeof DESCRIPTIONS;

/** The CSV row, counted as a spreadsheet does, and the cell that a problem is about. */
export interface ProblemLocation {
  row: number;
  value?: string;
}

/** Why a backup or another app's export is refused. The message holds none of the file's text. */
export class FileError extends Error {
  constructor(
    readonly problem: FileProblem,
    readonly location?: ProblemLocation,
  ) {
    super(DESCRIPTIONS[problem] + (location ? ` (row ${location.row})` : ''));
  }
}
