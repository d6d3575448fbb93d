import type { RectangleShape, Shape, TextShape } from './document';
import { measureText } from './measure-text';
import { encodeWinAnsi } from './win-ansi';

/** How far from a corner, in radii, the control points of a Bézier quarter circle lie. */
const CONTROL_POINT_RATIO = 0.4477;

/** Returns the operators that paint `shapes`. PDF measures y from the bottom of the page. */
export function formatContentStream(shapes: Shape[], pageHeight: number): string {
  return shapes
    .map((shape) =>
      shape.kind === 'text' ? formatText(shape, pageHeight) : formatRectangle(shape, pageHeight),
    )
    .join('\n');
}

function formatText(shape: TextShape, pageHeight: number): string {
  const left = shape.isRightAligned ? shape.x - measureText(shape.text, shape) : shape.x;
  return [
    'BT',
    `${formatColor(shape.color)} rg`,
    `${shape.isBold ? '/Bold' : '/Regular'} ${shape.size} Tf`,
    `${formatNumbers(left, pageHeight - shape.y)} Td`,
    `<${formatHexString(shape.text)}> Tj`,
    'ET',
  ].join(' ');
}

/** In a hexadecimal string no character, parentheses and backslashes included, needs escaping. */
function formatHexString(text: string): string {
  return encodeWinAnsi(text)
    .map((code) => {
      if (code === undefined) throw new Error(`WinAnsiEncoding cannot encode the text "${text}"`);
      return code.toString(16);
    })
    .join('');
}

function formatRectangle(shape: RectangleShape, pageHeight: number): string {
  const { x, y, width, height, radius, strokeWidth } = shape;
  const bottom = pageHeight - y - height;
  const path = radius
    ? formatRoundedPath(x, bottom, x + width, bottom + height, radius)
    : `${formatNumbers(x, bottom, width, height)} re`;
  const color = formatColor(shape.color);
  return strokeWidth ? `${color} RG ${strokeWidth} w ${path} s` : `${color} rg ${path} f`;
}

function formatRoundedPath(
  left: number,
  bottom: number,
  right: number,
  top: number,
  radius: number,
): string {
  const inset = radius * CONTROL_POINT_RATIO;
  return [
    `${formatNumbers(right - radius, bottom)} m`,
    `${formatNumbers(right - inset, bottom, right, bottom + inset, right, bottom + radius)} c`,
    `${formatNumbers(right, top - radius)} l`,
    `${formatNumbers(right, top - inset, right - inset, top, right - radius, top)} c`,
    `${formatNumbers(left + radius, top)} l`,
    `${formatNumbers(left + inset, top, left, top - inset, left, top - radius)} c`,
    `${formatNumbers(left, bottom + radius)} l`,
    `${formatNumbers(left, bottom + inset, left + inset, bottom, left + radius, bottom)} c`,
  ].join(' ');
}

function formatColor(color: string): string {
  const channels = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);
  return formatNumbers(...channels);
}

function formatNumbers(...values: number[]): string {
  return values.map((value) => Number(value.toFixed(3))).join(' ');
}
