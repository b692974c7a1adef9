export * from './declines';
export * from './verses';
