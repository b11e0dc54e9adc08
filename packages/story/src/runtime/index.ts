export * from './chapter';
export * from './flags';
export * from './line-ids';
export * from './locales';
export * from './routes';
export * from './run';
export * from './script-line';
export * from './story-index';
