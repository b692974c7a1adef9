import Papa from 'papaparse';
import * as v from 'valibot';
import { type LocalDate, localDateSchema } from '../dates';
import { toAsciiDigits } from '../text';
import { FILE_LIMITS } from './limits';
import { FileError } from './problems';

export interface DaylioRow {
  localDate: LocalDate;
  time: string;
  title: string;
  note: string;
}

interface Header {
  delimiter: string;
  columns: string[];
  /** The header's line and those above it, such as a spreadsheet's title. */
  lines: string[];
}

const HEADER_SEARCH_LENGTH = 4096;
// A spreadsheet's 03/04/2024 could be in March or in April, so the year must come first.
const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:$|[ T])/;

const toColumnName = (cell: string) =>
  cell.replaceAll('"', '').trim().toLowerCase().replaceAll(' ', '_');

const findHeader = (text: string): Header => {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split('\n');
  for (const [index, line] of lines.entries()) {
    const delimiter = /[,;\t|]/.exec(line)?.[0] ?? ',';
    const columns = line.split(delimiter).map(toColumnName);
    const hasColumns = (...names: string[]) =>
      names.every(name => columns.includes(name));
    if (hasColumns('full_date', 'note')) {
      return { delimiter, columns, lines: lines.slice(0, index + 1) };
    }
    if (hasColumns('year', 'date', 'mood', 'note')) {
      throw new FileError('oldDaylio');
    }
    if (hasColumns('mood', 'activities')) {
      throw new FileError('missingColumn');
    }
  }
  throw new FileError('foreign');
};

const parseDate = (value: string, row: number): LocalDate => {
  const [, ...numbers] =
    YEAR_FIRST_DATE.exec(toAsciiDigits(value).trim()) ?? [];
  const date = numbers.map(number => number.padStart(2, '0')).join('-');
  if (!v.is(localDateSchema, date)) {
    throw new FileError('badDate', { row, value: value.slice(0, 30) });
  }
  return date;
};

/** Null for an empty row or a repeated header. */
const readRow = (
  cells: string[],
  { columns }: Header,
  row: number,
): DaylioRow | null => {
  // Excel omits empty cells at the end of a row.
  const getCell = (name: string) => cells[columns.indexOf(name)] ?? '';
  if (
    cells.every(cell => !cell.trim()) ||
    toColumnName(getCell('full_date')) === 'full_date'
  ) {
    return null;
  }
  if (cells.slice(columns.length).some(cell => cell.trim())) {
    throw new FileError('badRow', { row });
  }
  return {
    localDate: parseDate(getCell('full_date'), row),
    time: getCell('time'),
    title: getCell('note_title'),
    note: getCell('note'),
  };
};

const parseCsv = (text: string, delimiter: string) => {
  const records: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: record => records.push(record),
  });
  return records;
};

/** Returns a function that takes each chunk of a CSV file and returns the rows that it completes. */
export const createDaylioParser = () => {
  let header: Header | undefined;
  let pendingText = '';
  let rowNumber = 0;

  return (chunk: string, isLastChunk: boolean): DaylioRow[] => {
    // A carriage return at the end of a chunk may be half of a CRLF.
    pendingText = (pendingText + chunk.replaceAll('\uFEFF', '')).replace(
      isLastChunk ? /\r\n?/g : /\r\n|\r(?!$)/g,
      '\n',
    );
    if (!header) {
      if (!isLastChunk && pendingText.length < HEADER_SEARCH_LENGTH) {
        return [];
      }
      header = findHeader(pendingText);
      pendingText = pendingText.slice(header.lines.join('\n').length + 1);
      rowNumber = header.lines.length;
    }

    const records = parseCsv(pendingText, header.delimiter);
    if (isLastChunk) {
      // A spreadsheet ends its last row with a line break, and Daylio writes every cell.
      const lastCells = records.at(-1)?.data ?? [];
      if (
        lastCells.join('').trim() &&
        lastCells.length < header.columns.length
      ) {
        throw new FileError('badRow', { row: rowNumber + records.length });
      }
    } else {
      records.pop();
      pendingText = pendingText.slice(records.at(-1)?.meta.cursor ?? 0);
    }

    const rows: (DaylioRow | null)[] = [];
    for (const { data, errors } of records) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new FileError('badRow', { row: rowNumber });
      }
      rows.push(readRow(data, header, rowNumber));
    }
    if (!isLastChunk && pendingText.length > FILE_LIMITS.itemLength) {
      throw new FileError('entryTooLarge');
    }
    return rows.filter(row => row !== null);
  };
};
