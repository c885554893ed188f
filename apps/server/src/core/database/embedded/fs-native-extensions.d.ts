declare module 'fs-native-extensions' {
  /** Takes an exclusive lock that ends with the descriptor or the process. */
  export function tryLock(descriptor: number): boolean;
}
