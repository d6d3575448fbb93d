import type { Shape } from '@modules/pdf-writer/document';

/** A full-width strip that a page break never divides. Its shapes' `y` is measured from its top. */
export interface Band {
  height: number;
  shapes: Shape[];
  /** Moves to the next page together with the band after it. */
  keepsWithNext?: boolean;
  /** Drawn above this band when it starts a page. */
  repeatedHeader?: Band;
}

/** Stacks `bands` between the `top` and the `bottom` of as many pages as they need. */
export function paginateBands(bands: Band[], top: number, bottom: number): Shape[][] {
  const pages: Shape[][] = [];
  let shapes: Shape[] = [];
  let y = top;
  const appendBand = (band: Band): void => {
    shapes.push(...band.shapes.map((shape) => ({ ...shape, y: shape.y + y })));
    y += band.height;
  };
  bands.forEach((band, index) => {
    if (y > top && y + measureKeptHeight(bands, index) > bottom) {
      pages.push(shapes);
      shapes = [];
      y = top;
      if (band.repeatedHeader) appendBand(band.repeatedHeader);
    }
    appendBand(band);
  });
  return [...pages, shapes];
}

function measureKeptHeight(bands: Band[], index: number): number {
  const band = bands[index];
  if (!band) return 0;
  return band.height + (band.keepsWithNext ? measureKeptHeight(bands, index + 1) : 0);
}
