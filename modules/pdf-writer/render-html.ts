import type { PdfDocument, Shape } from './document';

/** A drawing of the page's exact height can be rounded onto an extra, blank page. */
const BOTTOM_CROP_POINTS = 8;

const STYLE_SHEET = `
@page { margin: 0 }
body { margin: 0 }
svg { display: block; width: 100%; font-family: Helvetica, Arial, sans-serif }
svg + svg { break-before: page }`;

/**
 * Returns HTML that prints as the same pages, in the platform's fonts and so in any script. Each
 * page is one SVG drawing, which keeps page breaks and repeated headers the same in every engine.
 */
export function renderHtml({ title, pageSize, pages }: PdfDocument): string {
  const viewBox = `0 0 ${pageSize.width} ${pageSize.height - BOTTOM_CROP_POINTS}`;
  const drawings = pages.map(
    (shapes) => `<svg viewBox="${viewBox}">\n${shapes.map(renderShape).join('\n')}\n</svg>`,
  );
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>${drawings.join('')}</body>
</html>`;
}

function renderShape(shape: Shape): string {
  const position = `x="${shape.x}" y="${shape.y}"`;
  if (shape.kind === 'text') {
    const font = `font-size="${shape.size}" font-weight="${shape.isBold ? 'bold' : 'normal'}"`;
    const anchor = `text-anchor="${shape.isRightAligned ? 'end' : 'start'}"`;
    return `<text ${position} ${font} ${anchor} fill="${shape.color}">${escapeHtml(shape.text)}</text>`;
  }
  const paint = shape.strokeWidth
    ? `fill="none" stroke="${shape.color}" stroke-width="${shape.strokeWidth}"`
    : `fill="${shape.color}"`;
  return `<rect ${position} width="${shape.width}" height="${shape.height}" rx="${shape.radius ?? 0}" ${paint}/>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
