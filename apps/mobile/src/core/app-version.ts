// A bundler keeps the app config in its cache, and with it an older version.
export { version as APP_VERSION } from '../../package.json';
