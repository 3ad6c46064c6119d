import {
  instantSchema,
  localDateSchema,
  MAX_NAME_LENGTH,
  STORABLE_TEXT_PATTERN,
} from '@foilio/domain/entities/fields';
import type { BookingRequest } from '@foilio/domain/entities/scheduling';
import { parsePhone } from '@foilio/domain/phone';
import { normalizeForSearch } from '@foilio/domain/text';
import type { Instant } from '@foilio/domain/time/instant';
import { resolveLocalDateTime } from '@foilio/domain/time/timeZone';
import { z } from 'zod';
import { HttpError } from '../../http/HttpError';
import { findById, type PublicProfile, type PublicService } from '../profile/publicProfile';

export const MAX_MESSAGE_LENGTH = 500;

/** Seconds are optional. */
const zonedStartSchema = z.union([
  z.iso.datetime({ offset: true }),
  z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
]);

/** Checks only types. `parseSubmission` checks values, so that the form can show all errors. */
export const submissionSchema = z.object({
  name: z.string().default(''),
  phone: z.string().default(''),
  preferredStart: z
    .string()
    .default('')
    .describe('An ISO 8601 instant, or YYYY-MM-DDTHH:mm in the business time zone'),
  service: z.string().default(''),
  message: z.string().nullish(),
  serviceId: z.string().toLowerCase().nullish(),
  postId: z.string().toLowerCase().nullish(),
  day: z.string().optional().describe('The day that is selected in the HTML form'),
});

export type Submission = z.output<typeof submissionSchema>;

export type BookingRequestInput = Pick<
  BookingRequest,
  'name' | 'phone' | 'preferredStart' | 'service' | 'serviceId' | 'postId' | 'message'
>;

/** Messages for the visitor, keyed by field name. */
export type FieldErrors = Record<string, string>;

export function createFieldError(fields: FieldErrors): HttpError {
  const message = `Invalid value for ${Object.keys(fields).join(', ')}`;
  return new HttpError(400, 'invalid_request', message, fields);
}

function createVisitorTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Keep this to ${maxLength} characters or fewer.`)
    .regex(STORABLE_TEXT_PATTERN, 'This has a character that can’t be sent. Try typing it again.');
}

function rejectValue(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

function parseStart(text: string, timeZone: string, context: z.RefinementCtx): Instant {
  if (zonedStartSchema.safeParse(text).success) return new Date(text).toISOString();
  const local = z.tuple([localDateSchema, z.iso.time()]).safeParse(text.split('T'));
  if (!local.success) return rejectValue(context, 'Choose a day and time.');
  const [date, time] = local.data;
  return (
    resolveLocalDateTime({ date, time: time.slice(0, 'HH:mm'.length) }, timeZone) ??
    rejectValue(context, 'The clocks change that day and skip this time. Choose another.')
  );
}

function createValueSchema(profile: PublicProfile, nowMs: number) {
  return z.object({
    name: createVisitorTextSchema(MAX_NAME_LENGTH).min(1, 'Enter your name.'),
    phone: createVisitorTextSchema(MAX_NAME_LENGTH).transform(
      (text, context) =>
        parsePhone(text, profile.country) ??
        rejectValue(context, 'Enter a full mobile number, with its area code.'),
    ),
    preferredStart: z
      .string()
      .transform((text, context) => parseStart(text, profile.timeZone, context))
      .refine(start => instantSchema.safeParse(start).success, 'Choose an earlier year.')
      .refine(start => Date.parse(start) > nowMs, 'That time has passed. Choose a later one.'),
    service: createVisitorTextSchema(MAX_NAME_LENGTH).min(1, 'Say what you’d like done.'),
    serviceId: z
      .string()
      .nullish()
      .refine(
        id => !id || findById(profile.services, id),
        'That service is no longer listed. Choose another.',
      ),
    message: createVisitorTextSchema(MAX_MESSAGE_LENGTH),
  });
}

/** Without `serviceId`, a `service` text that is the name of a listed service selects it. */
export function findRequestedService(
  { services }: PublicProfile,
  { serviceId, service }: Submission,
): PublicService | undefined {
  if (serviceId) return findById(services, serviceId);
  return services.find(({ name }) => normalizeForSearch(name) === normalizeForSearch(service));
}

/** Throws a 400 that names every invalid field. */
export function parseSubmission(
  submission: Submission,
  profile: PublicProfile,
  nowMs: number,
): BookingRequestInput {
  const service = findRequestedService(profile, submission);
  // Without JavaScript, a time stays checked while another day is displayed.
  const isStartOnSelectedDay = submission.preferredStart.startsWith(submission.day ?? '');
  const result = createValueSchema(profile, nowMs).safeParse({
    ...submission,
    service: service?.name ?? submission.service,
    preferredStart: isStartOnSelectedDay ? submission.preferredStart : '',
    // A browser counts a line break as one character and submits it as two.
    message: submission.message?.replaceAll('\r\n', '\n') ?? '',
  });
  if (!result.success) {
    const entries = result.error.issues.map(({ path, message }) => [path[0], message]);
    throw createFieldError(Object.fromEntries(entries));
  }
  return {
    ...result.data,
    serviceId: service?.id ?? null,
    // A post that was unpublished meanwhile is no reason to lose the request.
    postId: findById(profile.posts, submission.postId)?.id ?? null,
  };
}
