/** Returns the `registry` values for command-line `names`, or all values when `names` is empty. */
export function selectByName<Value>(registry: Record<string, Value>, names: string[]): Value[] {
  const validNames = Object.keys(registry);
  const unknownName = names.find(name => !validNames.includes(name));
  if (unknownName !== undefined) {
    exitWithUsageError(`Unknown name "${unknownName}"; expected one of: ${validNames.join(', ')}`);
  }
  return (names.length > 0 ? names : validNames).map(name => registry[name]);
}

export function exitWithUsageError(message: string): never {
  console.error(message);
  process.exit(2);
}
