/** Set when an organisation builds the app; otherwise the user types it. */
export const defaultServerUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
