import { z } from 'zod';

/** The font metrics and script coverage that a Garmin watch adds to `watchInfo`. */
export const garminFontsSchema = z.object({});
export type GarminFonts = z.infer<typeof garminFontsSchema>;
