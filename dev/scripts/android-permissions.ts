const COMMENT_PATTERN = /<!--.*?-->/gs;
/** Also matches `uses-permission-sdk-23`. */
const PERMISSION_ELEMENT_PATTERN = /<uses-permission\b[^>]*>/g;

/**
 * Returns the permissions that remain after Android merges `manifests`, given from the lowest
 * priority to the highest. `tools:node="remove"` cancels the requests of lower priority only.
 */
export function mergePermissions(manifests: string[]): string[] {
  const permissions = new Set<string>();
  for (const manifest of manifests) {
    const elements = manifest.replace(COMMENT_PATTERN, '').match(PERMISSION_ELEMENT_PATTERN) ?? [];
    for (const element of elements) {
      const name = /android:name\s*=\s*["']([^"']+)/.exec(element)?.[1] ?? element;
      if (element.includes('tools:node="remove"')) permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions];
}
