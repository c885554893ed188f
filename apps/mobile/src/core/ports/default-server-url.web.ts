export const defaultServerUrl =
  process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin;
