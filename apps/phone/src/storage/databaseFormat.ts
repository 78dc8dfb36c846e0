import type { Tables } from 'tinybase';
import { z } from 'zod';
import { bookSchema } from './rows/book';
import { DEFAULT_ENTITLEMENT, entitlementSchema } from './rows/entitlement';
import { DEFAULT_SETTINGS, settingsSchema } from './rows/settings';
import { transferSchema } from './rows/transfer';
import { watchSchema } from './rows/watch';
import { watchCopySchema } from './rows/watchCopy';

const DATABASE_VERSION = 1;

// TinyBase omits empty tables.
const databaseSchema = z.object({
  version: z.literal(DATABASE_VERSION),
  tables: z.object({
    books: z.record(z.string(), bookSchema).default({}),
    watches: z.record(z.string(), watchSchema).default({}),
    transfers: z.record(z.string(), transferSchema).default({}),
    watchCopies: z.record(z.string(), watchCopySchema).default({}),
    singletons: z.object({ entitlement: entitlementSchema, settings: settingsSchema }),
  }),
});

export const INITIAL_TABLES: Tables = {
  singletons: { entitlement: DEFAULT_ENTITLEMENT, settings: DEFAULT_SETTINGS },
};

/** Throws when `json` is damaged or has an unknown version. */
export function parseTables(json: string): Tables {
  return databaseSchema.parse(JSON.parse(json)).tables;
}

export function serializeTables(tables: Tables): string {
  return JSON.stringify({ version: DATABASE_VERSION, tables });
}
