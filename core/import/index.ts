export * from './daylioRows';
export * from './documents';
export * from './importedEntries';
export * from './limits';
export * from './parseDiaryText';
export * from './problems';
export * from './sourceEntry';
