/** Returns the ids from the command line, or all of `knownIds` if there are none. */
export function selectIds(requestedIds: string[], knownIds: string[]): string[] {
  const unknownId = requestedIds.find((id) => !knownIds.includes(id));
  if (unknownId !== undefined)
    throw new Error(`Unknown id "${unknownId}". Expected one of: ${knownIds.join(', ')}.`);
  return requestedIds.length > 0 ? requestedIds : knownIds;
}
