/** The next `count` multiples of `stepMs` on the phone's wall clock. */
export function timeSlots(after: number, stepMs: number, count: number) {
  const offsetMs = new Date(after).getTimezoneOffset() * 60_000;
  const last = after - ((after - offsetMs) % stepMs);
  return Array.from(
    { length: count },
    (_, index) => last + (index + 1) * stepMs,
  );
}
