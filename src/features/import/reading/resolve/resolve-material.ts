import type { z } from 'zod';
import { roundParts } from '@/shared/formulation/arithmetic';
import { inventoryEntrySchema, priceSchema } from '@/shared/formulation/records/inventory-entry';
import {
  MATERIAL_NAME_MAX_LENGTH,
  materialSchema,
  TIER_DEFAULTS,
} from '@/shared/formulation/records/material';
import type { DraftMaterial } from '../draft';
import { findCasNumber } from '../find-cas-number';
import { findFamily, findTier, isPlaceholder } from '../labels';
import { parseNumber, parseSmallNumber, type DecimalSeparator } from '../parse-number';
import type { RawMaterial, RawQuantity, TableColumn } from '../raw-import';
import { resolveDilution } from './resolve-dilution';
import { convertToGrams, findPricedQuantity, splitPrice } from './parse-price';
import { findSolvent } from '../solvents';
import { COLUMN_LABELS, type ColumnRole } from '../table/column-roles';
import { isExportedMaterial, readNameCells } from '../table/read-table-row';
import { findUnit, splitQuantity } from '../units';

const MATERIAL = materialSchema.shape;
const INVENTORY = inventoryEntrySchema.shape;

function omitUndefined<Fields extends object>(fields: Fields): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Partial<Fields>;
}

function splitList(cell: string, isVerbatim: boolean): string[] {
  return cell
    .split(isVerbatim ? ' | ' : /[|;]|, /)
    .map((text) => text.trim())
    .filter(Boolean);
}

export function resolveMaterial(
  { key, cells, hasExtraCells }: RawMaterial,
  columns: TableColumn[],
  separator: DecimalSeparator,
): DraftMaterial {
  const invalidValues: string[] = [];
  const getHeader = (role: ColumnRole): string =>
    columns.find((column) => column.role === role)?.header ?? '';
  const isVerbatim = isExportedMaterial(cells);

  /** Returns the cell's valid value, and records a cell that has none. */
  function readCell<Value>(
    role: ColumnRole,
    schema: z.ZodType<Value>,
    convert: (cell: string) => unknown = String,
  ): Value | undefined {
    const cell = cells[role];
    if (cell === undefined || (!isVerbatim && isPlaceholder(cell))) return undefined;
    const { data } = schema.safeParse(convert(cell) ?? NaN);
    if (data === undefined)
      invalidValues.push(`${COLUMN_LABELS[role].toLowerCase()} “${cell.slice(0, 40)}”`);
    return data;
  }

  const { name, dilutionText, diluentText, fault } = readNameCells(cells);
  const dilution = resolveDilution(dilutionText, dilutionText && diluentText);
  const defaultTier = findTier(cells.tier ?? '');
  const specificGravity = readCell('density', MATERIAL.specificGravity, (cell) =>
    parseSmallNumber(cell.replace(/ ?g ?\/ ?(?:ml|cm[3³])$/i, '')),
  );
  // Stock and prices are kept for the neat material; a name such as "Ambroxan 10%" is a diluted stock.
  const strength = name !== cells.name ? dilution.dilutionPercent / 100 : 1;
  const density = specificGravity ?? TIER_DEFAULTS[defaultTier ?? 'Heart'].specificGravity;
  const toNeatGrams = (quantity: RawQuantity): number =>
    roundParts(convertToGrams(quantity, density, separator) * strength);
  const readGrams = (role: ColumnRole, cell: string): number =>
    toNeatGrams(splitQuantity(cell, findUnit(cells.unit ?? getHeader(role))));

  const price = readCell('price', priceSchema.partial({ grams: true }), (cell) => {
    const { amountText, quantity = findPricedQuantity(getHeader('price')) } = splitPrice(cell);
    const packGrams =
      cells.packSize === undefined ? undefined : readGrams('packSize', cells.packSize);
    return {
      amount: parseNumber(amountText, separator),
      grams: quantity ? toNeatGrams(quantity) : packGrams,
    };
  });
  const casNumber = findCasNumber(cells.cas ?? '');
  const unreadCasNote =
    cells.cas && cells.cas !== casNumber && !isPlaceholder(cells.cas) ? `CAS: ${cells.cas}` : '';
  const fields = omitUndefined({
    casNumber,
    defaultTier,
    specificGravity,
    family: cells.family === undefined ? undefined : findFamily(cells.family),
    volatilityIndex: readCell('volatility', MATERIAL.volatilityIndex, parseSmallNumber),
    impactWeight: readCell('impact', MATERIAL.impactWeight, parseSmallNumber),
    dropMassMg: readCell('dropMass', MATERIAL.dropMassMg, parseSmallNumber),
    ceilingPercent: readCell('ceiling', MATERIAL.ceilingPercent, (cell) =>
      parseSmallNumber(splitQuantity(cell).text),
    ),
    aliases: readCell('aliases', MATERIAL.aliases, (cell) => splitList(cell, isVerbatim)),
    odorDescriptors: readCell('descriptors', MATERIAL.odorDescriptors, (cell) =>
      splitList(cell, isVerbatim),
    ),
    notes:
      readCell('notes', MATERIAL.notes, (cell) => `${cell}\n${unreadCasNote}`.trim()) ??
      (unreadCasNote.slice(0, 200) || undefined),
  });
  const isDiluted = dilution.dilutionPercent < 100;
  const inventory = omitUndefined({
    stockGrams: readCell('stock', INVENTORY.stockGrams, (cell) => readGrams('stock', cell)),
    supplier: readCell('supplier', INVENTORY.supplier),
    storageLocation: readCell('location', INVENTORY.storageLocation),
    usualDilutionPercent: isDiluted ? dilution.dilutionPercent : undefined,
    usualDiluent: isDiluted ? dilution.diluent : undefined,
  });
  const faults = [
    name === '' && 'has no name',
    name.length > MATERIAL_NAME_MAX_LENGTH && 'has a name of more than 120 characters',
    hasExtraCells && 'has more cells than the header',
    fault ?? dilution.fault,
    invalidValues.length > 0 && `has a value that can't be used: ${invalidValues.join(', ')}`,
  ];
  const sourceText = cells.name ?? Object.values(cells).join(', ');
  return {
    key,
    sourceText,
    name,
    solvent: isVerbatim ? undefined : findSolvent(name),
    fields,
    inventory,
    price,
    fault: faults.find((text) => typeof text === 'string'),
  };
}
