import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { measureAccuracy } from './accuracy';
import { buildTables, FIRST_YEAR } from './buildTables';

const filepath = path.join(__dirname, '../../core/calendar/tables.ts');

const generate = async () => {
  const source = `// Written by \`npm run generate:calendar\`. Do not edit.

    export const FIRST_TABLE_YEAR = ${FIRST_YEAR};

    /** \`longMonths\` is hexadecimal, one bit a month from \`firstDay\` on: 1 for 30 days, 0 for 29. */
    export const COUNTRY_TABLES = ${JSON.stringify(buildTables())} as const;`;
  const style = await resolveConfig(filepath);
  await writeFile(filepath, await format(source, { ...style, filepath }));
  console.table(measureAccuracy());
};

generate();
