// A leading apostrophe keeps a cell as text in a spreadsheet. Text that already has one gets a
// second, so that removing one restores every value.
const FORMULA_START_PATTERN = /^'*[=+\-@\t\r]/;

export function escapeCell(text: string): string {
  return FORMULA_START_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeCell(text: string): string {
  return text.startsWith("'") && FORMULA_START_PATTERN.test(text) ? text.slice(1) : text;
}
