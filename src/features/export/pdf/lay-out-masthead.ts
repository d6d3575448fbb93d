import { measureText } from '@modules/pdf-writer/measure-text';
import { sumBy } from '@/shared/formulation/arithmetic';
import {
  CONTENT_WIDTH,
  drawDot,
  drawLines,
  drawRectangle,
  MARGIN,
  TEXT_STYLES,
  wrapPhrase,
  type TextStyle,
} from './page-style';
import type { Band } from './paginate';
import type { FormulaSheet } from './sheet-model';

const PANEL_PADDING = 12;
const PANEL_OUTLINE = { radius: 6 };
const FACTS_PANEL_HEIGHT = 54;
const LEGEND_GAP = 24;

/** The top of the first page: the name, the batch's facts, the tier ratios and any warning. */
export function layOutMasthead(sheet: FormulaSheet): Band[] {
  return [
    layOutTitle(sheet),
    layOutFacts(sheet),
    layOutTiers(sheet),
    ...(sheet.warning ? [layOutWarning(sheet.warning)] : []),
  ];
}

function layOutTitle({ title, subtitle }: FormulaSheet): Band {
  const lines = wrapPhrase(title, TEXT_STYLES.title, CONTENT_WIDTH);
  const subtitleTop = lines.length * TEXT_STYLES.title.lineHeight;
  return {
    height: subtitleTop + TEXT_STYLES.subtitle.lineHeight + 8,
    shapes: [
      ...drawLines(lines, TEXT_STYLES.title, MARGIN, 0),
      ...drawLines([subtitle], TEXT_STYLES.subtitle, MARGIN, subtitleTop),
    ],
  };
}

function layOutFacts({ facts }: FormulaSheet): Band {
  const factWidth = (CONTENT_WIDTH - PANEL_PADDING) / facts.length;
  return {
    height: FACTS_PANEL_HEIGHT,
    shapes: [
      drawRectangle('background', [MARGIN, 0, CONTENT_WIDTH, FACTS_PANEL_HEIGHT], PANEL_OUTLINE),
      ...facts.flatMap(({ label, value, detail }, index) => {
        const x = MARGIN + PANEL_PADDING + index * factWidth;
        return [
          ...drawLines([label.toUpperCase()], TEXT_STYLES.label, x, 7),
          ...drawLines([value], TEXT_STYLES.heading, x, 19),
          ...drawLines([detail], TEXT_STYLES.footnote, x, 35),
        ];
      }),
    ],
  };
}

/** A legend on the left, and one bar of the three ratios in the remaining width. */
function layOutTiers({ tiers }: FormulaSheet): Band {
  const measureLegend = (entries: typeof tiers): number =>
    sumBy(entries, ({ label }) => measureText(label, TEXT_STYLES.cell) + LEGEND_GAP);
  const barLeft = MARGIN + measureLegend(tiers);
  const pointsPerPercent = (MARGIN + CONTENT_WIDTH - barLeft) / 100;
  return {
    height: 24,
    shapes: tiers.flatMap(({ label, percent, color }, index) => {
      const earlierTiers = tiers.slice(0, index);
      const legendX = MARGIN + 2 + measureLegend(earlierTiers);
      const barX = barLeft + sumBy(earlierTiers, (tier) => tier.percent) * pointsPerPercent;
      return [
        drawDot(color, legendX, 12.5),
        ...drawLines([label], TEXT_STYLES.cell, legendX + 10, 9),
        ...(percent > 0 ? [drawRectangle(color, [barX, 13.5, percent * pointsPerPercent, 4])] : []),
      ];
    }),
  };
}

function layOutWarning({ title, message }: NonNullable<FormulaSheet['warning']>): Band {
  const titleStyle: TextStyle = { ...TEXT_STYLES.heading, color: 'danger' };
  const lines = wrapPhrase(message, TEXT_STYLES.paragraph, CONTENT_WIDTH - 2 * PANEL_PADDING);
  const panelHeight = 32 + lines.length * TEXT_STYLES.paragraph.lineHeight;
  const panel: [number, number, number, number] = [MARGIN, 6, CONTENT_WIDTH, panelHeight];
  return {
    height: panelHeight + 8,
    shapes: [
      drawRectangle('dangerSurface', panel, PANEL_OUTLINE),
      // The outline keeps the warning conspicuous on a monochrome printer.
      drawRectangle('danger', panel, { ...PANEL_OUTLINE, strokeWidth: 1 }),
      ...drawLines([title], titleStyle, MARGIN + PANEL_PADDING, 13),
      ...drawLines(lines, TEXT_STYLES.paragraph, MARGIN + PANEL_PADDING, 30),
    ],
  };
}
