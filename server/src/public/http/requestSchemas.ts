import { z } from 'zod';

export const handleParamsSchema = z.object({ handle: z.string() });

/** A malformed query parameter is ignored, so that a damaged link still opens the page. */
export const optionalQueryTextSchema = z.string().optional().catch(undefined);
