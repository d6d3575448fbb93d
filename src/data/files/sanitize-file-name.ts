// A UTF-16 code unit takes at most 3 bytes of UTF-8, and a file name holds 255 bytes.
const MAX_STEM_LENGTH = 80;
const FALLBACK_STEM = 'Mouillette';

// Path separators, what Windows reserves, controls and bidirectional overrides. Also "[", "]" and
// "^": expo-file-system leaves them unescaped in the URI, which Android then fails to parse.
const UNSAFE_CHARACTER_PATTERN = /[\\/:*?"<>|#%[\]^\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/g;

/** Returns a `fileName` that every file system accepts. `fileName` must end in an extension. */
export function sanitizeFileName(fileName: string): string {
  const extensionIndex = fileName.lastIndexOf('.');
  const stem = fileName
    .slice(0, extensionIndex)
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || FALLBACK_STEM}${fileName.slice(extensionIndex)}`;
}
