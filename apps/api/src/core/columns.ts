import { customType } from 'drizzle-orm/pg-core';
import pg from 'pg';

const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);

/** A timestamp that is read and written in `toISOString()` form, as on the wire. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (text) => parseTimestamp(text).toISOString(),
});

/** Text instead of `uuid`, because a suggestion's id is two UUIDs and sync orders all record types by id. */
export const recordId = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
