export * from './helpLines';
export * from './selfHarm';
