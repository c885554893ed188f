export * from './asset-import';
export * from './mms';
