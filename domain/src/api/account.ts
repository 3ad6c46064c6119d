import { z } from 'zod';
import { emailSchema } from '../entities/fields';
import { stylistSchema, type Stylist } from '../entities/stylist';

export const SIGN_IN_CODE_LENGTH = 6;

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
});

export const socialSignInRequestSchema = z.discriminatedUnion('provider', [
  z.object({ provider: z.literal('google'), idToken: z.string().max(8192) }),
  z.object({
    provider: z.literal('apple'),
    idToken: z.string().max(8192),
    /** The raw nonce. The token holds its SHA-256 in hexadecimal. */
    nonce: z.string().min(1).max(200),
    authorizationCode: z.string().max(1000),
  }),
]);

export const accountRequestSchema = stylistSchema
  .pick({
    businessName: true,
    handle: true,
    themeId: true,
    currency: true,
    timeZone: true,
    country: true,
    uses24HourClock: true,
    weekStartsOn: true,
  })
  .strip();

export type SocialSignInRequest = z.output<typeof socialSignInRequestSchema>;
export type AccountRequest = z.input<typeof accountRequestSchema>;

export interface SignInResponse {
  token: string;
  email: string | null;
  /** Null before Business Setup. */
  stylist: Stylist | null;
}
