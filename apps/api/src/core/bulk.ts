import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

// These pass a whole list as one parameter. Drizzle's `inArray` and `values` use one parameter per value,
// which is slower to build and fails past 65,535 values.

export function isAnyOf(expression: PgColumn | SQL, values: string[]): SQL {
  return sql`${expression} = any(${sql.param(values)})`;
}

/** The source for `insert(table).select(...)`. Column defaults do not apply: an absent property becomes null. */
export function selectFromRows(table: PgTable, rows: object[]): SQL {
  const definitions = Object.entries(getTableColumns(table)).map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}) as source(${sql.raw(definitions.join())})`;
}
