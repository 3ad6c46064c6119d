import { z } from 'zod';

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** A message for each invalid field, keyed by its path. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

export type ErrorResponse = z.output<typeof errorResponseSchema>;
