import { z } from 'zod';
import type { PublicProfile } from './publicProfile';

export const profileResponseSchema = z.object({
  businessName: z.string(),
  handle: z.string(),
  themeId: z.int(),
  logoUrl: z.string().nullable(),
  bio: z.string(),
  location: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  services: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      durationMin: z.int(),
      priceCents: z.int().nullable(),
    }),
  ),
  posts: z.array(
    z.object({
      id: z.string(),
      beforeUrl: z.string().nullable(),
      afterUrl: z.string(),
      caption: z.string(),
      tags: z.array(z.string()),
      serviceId: z.string().nullable(),
    }),
  ),
});

/** Parsing drops every field that the schema does not list. */
export function toProfileResponse(profile: PublicProfile, publicUrl: string) {
  return profileResponseSchema.parse({
    ...profile,
    logoUrl: profile.logoPath && publicUrl + profile.logoPath,
    posts: profile.posts.map(post => ({
      ...post,
      beforeUrl: post.beforePath && publicUrl + post.beforePath,
      afterUrl: publicUrl + post.afterPath,
      serviceId: post.service?.id ?? null,
    })),
  });
}
