import { addMinutes, toInstant } from '@foilio/domain/time/instant';
import { z } from 'zod';
import type { ServerDependencies } from '../../dependencies';
import type { App } from '../../http/App';
import { handleParamsSchema } from '../http/requestSchemas';
import { redirectToCurrentHandle, sendContent } from '../http/responses';
import { renderRequestNotFoundPage } from '../pages/errorPage';
import { renderStatusPage } from '../pages/statusPage';
import { getStatusPath } from '../paths';
import type { ProfileCache } from '../profile/profileCache';
import { createCalendarFile } from './calendarFile';
import { findRequestStatus } from './requestStatus';

const schema = { hide: true, params: handleParamsSchema.extend({ requestId: z.string() }) };

export function registerStatusRoutes(
  app: App,
  dependencies: ServerDependencies,
  { getProfile }: ProfileCache,
): void {
  const { clock, publicUrl } = dependencies;

  app.get('/@:handle/requests/:requestId', { schema }, async ({ params }, reply) => {
    const profile = await getProfile(params.handle);
    if (profile.handle !== params.handle) return redirectToCurrentHandle(reply, profile.handle);
    const status = await findRequestStatus(dependencies, profile, params.requestId);
    if (!status) return sendContent(reply, renderRequestNotFoundPage(profile), 404);
    return sendContent(reply, renderStatusPage(profile, status, publicUrl));
  });

  app.get(
    '/@:handle/requests/:requestId/appointment.ics',
    { schema },
    async ({ params }, reply) => {
      const profile = await getProfile(params.handle);
      const status = await findRequestStatus(dependencies, profile, params.requestId);
      if (!status) return sendContent(reply, renderRequestNotFoundPage(profile), 404);
      if (status.state !== 'booked' || !status.appointment) {
        return sendContent(reply, renderStatusPage(profile, status, publicUrl), 404);
      }
      const event = {
        uid: status.appointment.id,
        summary: `${status.serviceName} at ${profile.businessName}`,
        location: profile.location,
        url: publicUrl + getStatusPath(profile.handle, status.requestId),
        start: status.start,
        end: addMinutes(status.start, status.appointment.durationMin),
      };
      return sendContent(reply, {
        body: createCalendarFile(event, toInstant(clock.getNowMs())),
        headers: {
          'content-type': 'text/calendar; charset=utf-8',
          'content-disposition': 'attachment; filename="appointment.ics"',
        },
      });
    },
  );
}
