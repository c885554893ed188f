/**
 * Raise this in each release that adds a call, a field, an event or a value.
 * An app of a new version fetches its replica again, for what the last skipped.
 */
export const API_VERSION = 2;

/** The server refuses older apps. Raise it when they would misread a record. */
export const OLDEST_APP_API_VERSION = 2;

/** The app waits for older servers. Raise it when they would drop a field. */
export const OLDEST_SERVER_API_VERSION = 2;

/** The app's requests and all of the server's replies carry their version. */
export const API_VERSION_HEADER = 'api-version';
