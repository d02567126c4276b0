/** Says when a piece of work starts, and then how long it took. */
export async function step<T>(label: string, work: () => Promise<T>): Promise<T> {
  const startedAt = performance.now();
  console.log(`… ${label}`);
  const result = await work();
  console.log(`✓ ${label} (${((performance.now() - startedAt) / 1000).toFixed(1)} s)`);
  return result;
}
