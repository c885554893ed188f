// Stands in for the pool's worker, with tasks that pass its limits.
export default ({ name, input }) => {
  const kept = [];
  while (name !== 'echo') {
    if (name === 'grow') kept.push(Array(100_000).fill(0));
  }
  return { result: input };
};
