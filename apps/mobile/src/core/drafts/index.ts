export * from './draft-notices';
export * from './use-draft';
export * from './use-draft-form';
