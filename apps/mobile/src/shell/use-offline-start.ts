/** The phone app carries its own code; only the web twin has work to do. */
export const useOfflineStart = () => undefined;
