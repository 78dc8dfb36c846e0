import { countSchema } from '@reader/protocol';
import { z } from 'zod';

export const entitlementSchema = z.object({
  syncsUsed: countSchema,
  /** The store's last answer. An expired or refunded plan is `free`. */
  tier: z.enum(['free', 'monthly', 'yearly', 'lifetime']),
  /** For display only. Google Play does not report it. */
  expiresAt: z.iso.datetime().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const DEFAULT_ENTITLEMENT: Entitlement = { syncsUsed: 0, tier: 'free', expiresAt: null };
