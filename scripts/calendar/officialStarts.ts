import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The first days of months as each country's authority printed or announced them. */
export const OFFICIAL_STARTS = readFileSync(
  path.join(__dirname, 'month-starts.csv'),
  'utf8',
)
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map(line => {
    const [countryCode = '', year, month, firstDay = ''] = line.split(',');
    return { countryCode, year: Number(year), month: Number(month), firstDay };
  });
