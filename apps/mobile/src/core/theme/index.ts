export * from './palettes';
export * from './scales';
export * from './use-theme';
