/** Runs `execute` for every value in turn, so that one failure does not hold back the rest. */
export async function runForEach<Value>(
  values: Value[],
  execute: (value: Value) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = []
  for (const value of values) await execute(value).catch((error: unknown) => errors.push(error))
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `execute failed for ${errors.length} of ${values.length} values`,
    )
  }
}
