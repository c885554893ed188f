export * from './formatters';
export { i18n } from './i18n';
export * from './use-format';
export * from './use-now';
