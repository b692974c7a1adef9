export * from './verses';
