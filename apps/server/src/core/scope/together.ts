/**
 * Like `Promise.all`, for the steps of one transaction: the database runs one
 * while the next is prepared. It waits for all of them even if one fails, so
 * that none goes on after the rollback.
 */
export async function together<Steps extends readonly unknown[] | []>(
  steps: Steps,
) {
  const all = Promise.all(steps);
  await Promise.allSettled([all, ...steps]);
  return all;
}
