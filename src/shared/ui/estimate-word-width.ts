const CHARACTER_WIDTH = 7.5;
const MAX_WIDTH = 180;

/** The points that a label needs so that its longest word is not broken, at the default text size. */
export function estimateLongestWordWidth(text: string): number {
  const characterCount = Math.max(...text.split(/[\s-]/).map((word) => word.length));
  return Math.min(MAX_WIDTH, characterCount * CHARACTER_WIDTH);
}
