export * from './entryText';
export * from './fold';
export * from './matches';
export * from './query';
