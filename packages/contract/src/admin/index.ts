export * from './asset-import';
export * from './guides';
export * from './mms';
