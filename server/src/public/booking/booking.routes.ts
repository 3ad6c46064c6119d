import { SECOND_MS } from '@foilio/domain/time/durations';
import { toInstant } from '@foilio/domain/time/instant';
import { z } from 'zod';
import type { ServerDependencies } from '../../dependencies';
import type { App } from '../../http/App';
import { HttpError } from '../../http/HttpError';
import type { BackgroundRunner } from '../http/backgroundRunner';
import { isFormSubmission } from '../http/errorHandlers';
import { handleParamsSchema, optionalQueryTextSchema } from '../http/requestSchemas';
import { sendContent } from '../http/responses';
import { renderBookingPage } from '../pages/bookingPage';
import { renderServiceListPage } from '../pages/serviceListPage';
import { getBookingPath, getStatusPath } from '../paths';
import { findById, type PublicProfile } from '../profile/publicProfile';
import { hasSchedule, loadAvailableSlots } from './availableSlots';
import { RATE_LIMIT_WINDOW_MS } from './rateLimit';
import { sendRequestEmail } from './requestEmailQueue';
import { saveBookingRequest } from './saveBookingRequest';
import {
  findRequestedService,
  parseSubmission,
  submissionSchema,
  type Submission,
} from './submission';

const MAX_SUBMISSION_BYTES = 64 * 1024;

const pageSchema = {
  hide: true,
  params: handleParamsSchema,
  querystring: z.object({ postId: optionalQueryTextSchema, serviceId: optionalQueryTextSchema }),
};
const submissionResponseSchema = z.object({ id: z.string(), statusUrl: z.string() });

export function registerBookingRoutes(
  app: App,
  dependencies: ServerDependencies,
  runInBackground: BackgroundRunner,
): void {
  const { clock, publicUrl } = dependencies;

  async function renderForm(profile: PublicProfile, values: Submission, error?: HttpError) {
    const service = hasSchedule(profile) ? findRequestedService(profile, values) : undefined;
    return renderBookingPage({
      profile,
      values,
      post: findById(profile.posts, values.postId),
      schedule: service && {
        service,
        slots: await loadAvailableSlots(dependencies, profile, service),
      },
      fieldErrors: error?.fields ?? {},
      isRateLimited: error?.statusCode === 429,
      now: toInstant(clock.getNowMs()),
    });
  }

  async function submitRequest(profile: PublicProfile, submission: Submission, ipAddress: string) {
    const input = parseSubmission(submission, profile, clock.getNowMs());
    const { requestId, isNew } = await saveBookingRequest(dependencies, profile, input, ipAddress);
    if (isNew) {
      const delivery = sendRequestEmail(dependencies, { stylistId: profile.stylistId, requestId });
      runInBackground(delivery, 'Request email failed');
    }
    return requestId;
  }

  app.get('/@:handle/services', { schema: pageSchema }, async ({ profile, query }, reply) => {
    const post = findById(profile.posts, query.postId);
    if (profile.services.length === 0) {
      return reply.redirect(getBookingPath(profile.handle, { postId: post?.id }));
    }
    return sendContent(reply, renderServiceListPage(profile, post));
  });

  app.get('/@:handle/book', { schema: pageSchema }, async ({ profile, query }, reply) => {
    const post = findById(profile.posts, query.postId);
    const onlyService = profile.services.length === 1 ? profile.services[0] : undefined;
    const service = findById(profile.services, query.serviceId) ?? post?.service ?? onlyService;
    if (!service && hasSchedule(profile)) {
      return sendContent(reply, renderServiceListPage(profile, post));
    }
    const values = submissionSchema.parse({
      postId: post?.id,
      serviceId: service?.id,
      service: service?.name,
    });
    return sendContent(reply, await renderForm(profile, values));
  });

  app.post(
    '/public/:handle/requests',
    {
      bodyLimit: MAX_SUBMISSION_BYTES,
      schema: {
        summary: 'Send a booking request',
        params: handleParamsSchema,
        body: submissionSchema,
        response: { 201: submissionResponseSchema },
      },
    },
    async (request, reply) => {
      const { profile } = request;
      try {
        const id = await submitRequest(profile, request.body, request.ip);
        const statusPath = getStatusPath(profile.handle, id);
        return isFormSubmission(request)
          ? reply.redirect(statusPath, 303)
          : reply.status(201).send({ id, statusUrl: publicUrl + statusPath });
      } catch (error) {
        if (!(error instanceof HttpError)) throw error;
        if (error.statusCode === 429) reply.header('retry-after', RATE_LIMIT_WINDOW_MS / SECOND_MS);
        if (!isFormSubmission(request)) throw error;
        return sendContent(reply, await renderForm(profile, request.body, error), error.statusCode);
      }
    },
  );
}
