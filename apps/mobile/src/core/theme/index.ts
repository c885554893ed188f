export * from './large-text';
export * from './palettes';
export * from './scales';
export * from './styles-for';
export * from './use-theme';
