export interface Font {
  size: number;
  isBold?: boolean;
}

/** One line of text. `y` is its baseline; `x` is its left edge, or its right edge if right-aligned. */
export interface TextShape extends Font {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  color: string;
  isRightAligned?: boolean;
}

export interface RectangleShape {
  kind: 'rectangle';
  x: number;
  y: number;
  width: number;
  height: number;
  color: string;
  /** At most half of the shorter side. */
  radius?: number;
  /** Draws an outline of this width instead of a fill. */
  strokeWidth?: number;
}

export type Shape = TextShape | RectangleShape;

/** Lengths are in points from the top left corner of a page, and colors are `#RRGGBB`. */
export interface PdfDocument {
  title: string;
  pageSize: { width: number; height: number };
  /** Each page's shapes, in painting order. */
  pages: Shape[][];
}

export interface PdfWriter {
  /** False when `document` has a character that the writer's fonts lack. */
  canWrite(document: PdfDocument): boolean;
  /** Throws when `canWrite(document)` is false. */
  write(document: PdfDocument): Uint8Array;
}

export const A4_PAGE_SIZE = { width: 595, height: 842 };
