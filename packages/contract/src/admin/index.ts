export * from './asset-import';
