/**
 * Handles each item, `lanes` at a time. One that fails does not hold up the rest; the failures are
 * thrown together at the end, and the next sweep finds those items still due.
 */
export default async function forEachDue(items, handle, lanes = 1) {
  const failures = [];
  const remaining = items.values();
  await Promise.all(Array.from({ length: lanes }, async () => {
    for (const item of remaining) await handle(item).catch((error) => failures.push(error));
  }));
  if (failures.length === 1) throw failures[0];
  if (failures.length > 1) {
    throw new AggregateError(failures, `${failures.length} failed, the first with: ${failures[0].stack}`);
  }
}
