import type { DateFormatter } from '@/shared/format/date-formatter';
import type { NumberFormatter } from '@/shared/format/number-formatter';
import type { ColorName } from '@/shared/theme/colors';

export type SheetFormatter = NumberFormatter & DateFormatter;

/** Everything that a formula's sheet says, as finished text, with no position on a page. */
export interface FormulaSheet {
  title: string;
  subtitle: string;
  facts: { label: string; value: string; detail: string }[];
  tiers: { label: string; percent: number; color: ColorName }[];
  /** Set when the batch exceeds a safety limit. */
  warning?: { title: string; message: string };
  blocks: SheetBlock[];
}

export type SheetBlock = SheetTable | SheetText;

export interface SheetText {
  kind: 'heading' | 'subheading' | 'paragraph' | 'footnote';
  text: string;
}

export interface SheetTable {
  kind: 'table';
  /** Each row's label fills the width that the other columns leave. */
  labelTitle: string;
  columns: SheetColumn[];
  rows: SheetRow[];
}

export interface SheetColumn {
  title: string;
  /** In points. */
  width: number;
  isRightAligned?: boolean;
}

export interface SheetRow {
  kind: 'group' | 'item' | 'total';
  label: string;
  /** One per column. */
  cells: { text: string; isEmphasized?: boolean }[];
  /** Drawn in the gutter: a box to tick, or a dot of this color. */
  marker?: 'tickBox' | ColorName;
  /** Small print under the label. */
  note?: string;
  /** The color of the note, and for `danger` also of the row. */
  tone?: 'warning' | 'danger';
}
