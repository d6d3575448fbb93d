/** "A", "A and B", "A, B and C". */
export function joinNames(names: readonly string[]): string {
  const lastName = names.at(-1) ?? '';
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${lastName}` : lastName;
}
