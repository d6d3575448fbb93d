import { A4_PAGE_SIZE, type Font, type Shape } from '@modules/pdf-writer/document';
import { wrapText } from '@modules/pdf-writer/measure-text';
import { LIGHT_COLORS, type ColorName } from '@/shared/theme/colors';

export const MARGIN = 44;
export const CONTENT_WIDTH = A4_PAGE_SIZE.width - 2 * MARGIN;

export interface TextStyle extends Font {
  lineHeight: number;
  color: ColorName;
  isRightAligned?: boolean;
}

export const TEXT_STYLES = {
  title: { size: 24, lineHeight: 28, isBold: true, color: 'text' },
  subtitle: { size: 10.5, lineHeight: 16, color: 'textMuted' },
  heading: { size: 11.5, lineHeight: 16, isBold: true, color: 'text' },
  subheading: { size: 9.5, lineHeight: 13, isBold: true, color: 'text' },
  paragraph: { size: 9.5, lineHeight: 13, color: 'text' },
  cell: { size: 9, lineHeight: 13, color: 'textMuted' },
  footnote: { size: 7.5, lineHeight: 10, color: 'textMuted' },
  label: { size: 7, lineHeight: 13, isBold: true, color: 'textMuted' },
} satisfies Record<string, TextStyle>;

/** Half the height of a Helvetica capital, in ems. It centers a line in its line height. */
const BASELINE_OFFSET = 0.36;

/** `top` is the top of the first line. `x` is the right edge of right-aligned text. */
export function drawLines(lines: string[], style: TextStyle, x: number, top: number): Shape[] {
  const { lineHeight, color, ...font } = style;
  return lines.flatMap((text, index): Shape[] => {
    const y = top + lineHeight * (index + 0.5) + font.size * BASELINE_OFFSET;
    return text === '' ? [] : [{ kind: 'text', text, x, y, color: LIGHT_COLORS[color], ...font }];
  });
}

/** Wraps a name or a sentence. Line breaks inside it count as spaces, which bounds its height. */
export function wrapPhrase(text: string, style: TextStyle, maxWidth: number): string[] {
  return wrapText(text.replace(/[\r\n]+/g, ' '), style, maxWidth);
}

export function drawRectangle(
  color: ColorName,
  [x, y, width, height]: [number, number, number, number],
  outline?: { radius: number; strokeWidth?: number },
): Shape {
  return { kind: 'rectangle', x, y, width, height, color: LIGHT_COLORS[color], ...outline };
}

export function drawRule(color: ColorName, y: number, thickness = 0.5): Shape {
  return drawRectangle(color, [MARGIN, y, CONTENT_WIDTH, thickness]);
}

export function drawDot(color: ColorName, x: number, y: number): Shape {
  return drawRectangle(color, [x, y, 6, 6], { radius: 3 });
}
