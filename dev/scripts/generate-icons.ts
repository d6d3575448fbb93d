import { chromium } from '@playwright/test';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/shared/theme/colors';
import { FLACON_SHAPES, FLACON_SIZE } from '@/shared/ui/flacon-shapes';
import { findChromium } from '../../e2e/support/find-chromium';

const IMAGE_SIZE = 1024;
/** Heavier than on screen, so that the outline survives at launcher size. */
const STROKE_WIDTH = 4.5;

// The flacon's height over the image's. Android crops the last two to a circle.
const ICON_SCALE = 0.68;
const ADAPTIVE_ICON_SCALE = 0.48;
const SPLASH_SCALE = 0.8;

const GRAY_PALETTE: Colors = {
  ...DARK_COLORS,
  text: 'white',
  tierTop: '#777',
  tierHeart: '#bbb',
  tierBase: 'white',
};

function drawFlacon(palette: Colors, scale: number): string {
  const paths = FLACON_SHAPES.map(({ path, color, isOutline }) =>
    isOutline
      ? `<path d="${path}" fill="none" stroke="${palette[color]}" stroke-width="${STROKE_WIDTH}"/>`
      : `<path d="${path}" fill="${palette[color]}"/>`,
  );
  const transform = [
    `translate(${IMAGE_SIZE / 2} ${IMAGE_SIZE / 2})`,
    `scale(${(IMAGE_SIZE * scale) / FLACON_SIZE.height})`,
    `translate(${-FLACON_SIZE.width / 2} ${-FLACON_SIZE.height / 2})`,
  ];
  return `<g transform="${transform.join(' ')}">${paths.join('')}</g>`;
}

function drawBackground(color: string, attributes = ''): string {
  return `<rect width="100%" height="100%" fill="${color}" ${attributes}/>`;
}

const DRAWINGS_BY_NAME = {
  icon: drawBackground(LIGHT_COLORS.background) + drawFlacon(LIGHT_COLORS, ICON_SCALE),
  'icon-dark': drawBackground(DARK_COLORS.background) + drawFlacon(DARK_COLORS, ICON_SCALE),
  'icon-tinted': drawBackground('black') + drawFlacon(GRAY_PALETTE, ICON_SCALE),
  'adaptive-icon': drawFlacon(LIGHT_COLORS, ADAPTIVE_ICON_SCALE),
  // Android reads only the alpha channel, so a mask turns the grays into opacities.
  'monochrome-icon':
    `<mask id="flacon">${drawFlacon(GRAY_PALETTE, ADAPTIVE_ICON_SCALE)}</mask>` +
    drawBackground('black', 'mask="url(#flacon)"'),
  splash: drawFlacon(LIGHT_COLORS, SPLASH_SCALE),
  'splash-dark': drawFlacon(DARK_COLORS, SPLASH_SCALE),
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, drawing] of Object.entries(DRAWINGS_BY_NAME)) {
    await page.setContent(
      `<body style="margin: 0"><svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" display="block">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
