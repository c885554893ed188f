/** A version 4 UUID. A page served over plain HTTP has no `randomUUID`. */
export function newId(): string {
  const random = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(
    /[xy]/g,
    (place, index: number) => {
      const digit = (random[index] ?? 0) % 16;
      return (place === 'x' ? digit : 8 + (digit % 4)).toString(16);
    },
  );
}
