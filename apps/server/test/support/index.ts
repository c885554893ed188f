export * from './cli';
export * from './client';
export * from './organisation';
export * from './postgres';
export * from './server';
export * from './settings';
