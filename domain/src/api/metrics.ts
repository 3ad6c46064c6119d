import { z } from 'zod';

/** Requests and bookings are counted on the device, from `bookingRequest` records. */
export const viewCountsSchema = z.object({
  pageViewCount: z.int(),
  viewCountByPostId: z.record(z.string(), z.int()),
});

export type ViewCounts = z.output<typeof viewCountsSchema>;
