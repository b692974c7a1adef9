export type FileProblem =
  | 'empty'
  | 'foreign'
  | 'damaged'
  | 'encoding'
  | 'encrypted'
  | 'newer'
  | 'oldDaylio'
  | 'badRow'
  | 'badDate'
  | 'tooLarge'
  | 'archiveTooLarge'
  | 'entryTooLarge'
  | 'tooManyEntries';

/** The CSV row, counted as a spreadsheet does, and the cell that a problem is about. */
export interface ProblemLocation {
  row: number;
  value?: string;
}

/** Why a backup or another app's export is refused. */
export class FileError extends Error {
  constructor(
    readonly problem: FileProblem,
    readonly location?: ProblemLocation,
  ) {
    super(
      `File refused: ${problem}${location ? ` in row ${location.row}` : ''}`,
    );
  }
}
