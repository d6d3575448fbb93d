import type { Database, SqlValue } from '@/shared/database-driver';

/** Runs a query that selects a JSON column named `record`, and parses each value. */
export function selectRecords<Value>(
  database: Database,
  sql: string,
  parameters: SqlValue[] = [],
): Value[] {
  return database
    .getAll<{ record: string }>(sql, parameters)
    .map(({ record }) => JSON.parse(record) as Value);
}
