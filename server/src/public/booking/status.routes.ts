import { addMinutes, toInstant } from '@foilio/domain/time/instant';
import { z } from 'zod';
import type { ServerDependencies } from '../../dependencies';
import type { App } from '../../http/App';
import { handleParamsSchema } from '../http/requestSchemas';
import { sendContent } from '../http/responses';
import { renderRequestNotFoundPage } from '../pages/errorPage';
import { renderStatusPage } from '../pages/statusPage';
import { getStatusPath } from '../paths';
import { createCalendarFile } from './calendarFile';
import { findRequestStatus } from './requestStatus';

const schema = { hide: true, params: handleParamsSchema.extend({ requestId: z.string() }) };

export function registerStatusRoutes(app: App, dependencies: ServerDependencies): void {
  const { clock, publicUrl } = dependencies;

  app.get('/@:handle/requests/:requestId', { schema }, async ({ profile, params }, reply) => {
    const status = await findRequestStatus(dependencies, profile, params.requestId);
    if (!status) return sendContent(reply, renderRequestNotFoundPage(profile), 404);
    return sendContent(reply, renderStatusPage(profile, status, publicUrl));
  });

  app.get(
    '/@:handle/requests/:requestId/appointment.ics',
    { schema },
    async ({ profile, params }, reply) => {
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
