export * from './assign-ids';
export * from './build-index';
export * from './catalog';
export * from './compile-chapter';
export * from './compile-story';
export * from './diagnostics';
export type { CompiledChapter } from './emitter';
export * from './translations';
