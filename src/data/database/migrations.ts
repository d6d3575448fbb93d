/**
 * `MIGRATIONS[n]` takes a database from `user_version` n to n + 1. A released entry never changes.
 *
 * Values that SQL filters, sorts or constrains are columns. A record that is only ever read whole
 * is one JSON value in its backup form, validated by its schema before it is written.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE materials (
    id TEXT PRIMARY KEY,
    record TEXT NOT NULL
  ) STRICT;

  CREATE TABLE inventory (
    material_id TEXT PRIMARY KEY,
    record TEXT NOT NULL
  ) STRICT;

  CREATE TABLE formulas (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    search_name TEXT NOT NULL,
    root_id TEXT NOT NULL,
    parent_id TEXT REFERENCES formulas ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    trial_number INTEGER NOT NULL,
    carrier TEXT NOT NULL,
    bottle_ml INTEGER NOT NULL,
    grade TEXT NOT NULL,
    parts_basis TEXT NOT NULL,
    target_total INTEGER NOT NULL,
    batch_mode TEXT NOT NULL,
    batch_grams REAL NOT NULL,
    strength_percent REAL NOT NULL,
    notes TEXT NOT NULL,
    is_accord INTEGER NOT NULL,
    item_count INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX formulas_by_root ON formulas (root_id, trial_number);
  CREATE INDEX formulas_by_parent ON formulas (parent_id);
  CREATE INDEX formulas_by_update ON formulas (updated_at, search_name);

  -- A formula's rows, as one JSON array: they are read, edited and undone together.
  CREATE TABLE formula_items (
    formula_id TEXT PRIMARY KEY REFERENCES formulas ON DELETE CASCADE,
    items TEXT NOT NULL
  ) STRICT;

  -- Reverse indexes of formula_items. This one has an entry per row, so it is a single b-tree: a
  -- trigger stands in for the cascade, which would need a second. material_id may name a built-in.
  CREATE TABLE material_usages (
    material_id TEXT NOT NULL,
    formula_id TEXT NOT NULL,
    PRIMARY KEY (material_id, formula_id)
  ) STRICT, WITHOUT ROWID;
  CREATE TRIGGER delete_material_usages BEFORE DELETE ON formulas BEGIN
    DELETE FROM material_usages WHERE formula_id = old.id AND material_id IN (
      SELECT value ->> 'materialId' FROM formula_items, json_each(items) WHERE formula_id = old.id
    );
  END;

  CREATE TABLE accord_usages (
    formula_id TEXT NOT NULL REFERENCES formulas ON DELETE CASCADE,
    accord_id TEXT NOT NULL REFERENCES formulas DEFERRABLE INITIALLY DEFERRED,
    PRIMARY KEY (formula_id, accord_id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX accord_usages_by_accord ON accord_usages (accord_id);

  CREATE TABLE evaluations (
    formula_id TEXT PRIMARY KEY REFERENCES formulas ON DELETE CASCADE,
    record TEXT NOT NULL
  ) STRICT;

  CREATE TABLE macerations (
    formula_id TEXT PRIMARY KEY REFERENCES formulas ON DELETE CASCADE,
    record TEXT NOT NULL
  ) STRICT;

  CREATE TABLE batch_records (
    id TEXT PRIMARY KEY,
    formula_id TEXT NOT NULL REFERENCES formulas ON DELETE CASCADE,
    finished_at TEXT,
    record TEXT NOT NULL
  ) STRICT;
  CREATE INDEX batch_records_by_formula ON batch_records (formula_id, finished_at);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    record TEXT NOT NULL
  ) STRICT;

  -- State of this installation, which a backup leaves out.
  CREATE TABLE preferences (
    key TEXT PRIMARY KEY,
    record TEXT NOT NULL
  ) STRICT;

  -- Also left out of a backup. Times are milliseconds since the epoch.
  CREATE TABLE backup_status (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    changed_at INTEGER,
    exported_at INTEGER,
    reminder_started_at INTEGER
  ) STRICT;
  INSERT INTO backup_status (id) VALUES (1);
  `,
];
