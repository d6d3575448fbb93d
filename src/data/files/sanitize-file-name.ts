// At 4 UTF-8 bytes each, 60 code points and the extension fit the 255 bytes of a file name.
const MAX_STEM_CODE_POINT_COUNT = 60;
const FALLBACK_STEM = 'Mouillette';

/** Path separators, URI delimiters, controls, bidirectional overrides and what Windows reserves. */
const UNSAFE_CHARACTER_PATTERN = /[\\/:*?"<>|#%\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/g;

/** Returns a `fileName` that every file system accepts. `fileName` must end in an extension. */
export function sanitizeFileName(fileName: string): string {
  const extensionIndex = fileName.lastIndexOf('.');
  const stem = fileName
    .slice(0, extensionIndex)
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const shortStem = [...stem].slice(0, MAX_STEM_CODE_POINT_COUNT).join('');
  return `${shortStem.replace(/[. ]+$/, '') || FALLBACK_STEM}${fileName.slice(extensionIndex)}`;
}
