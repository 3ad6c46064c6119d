import { NO_PROCESSING_GAP } from '@foilio/domain/scheduling/processingGap';
import { addMinutes } from '@foilio/domain/time/instant';
import { acceptBookingRequest } from '../../src/features/appointments/acceptBookingRequest';
import {
  createAppointment,
  updateAppointment,
} from '../../src/features/appointments/saveAppointment';
import { setRequestStatus } from '../../src/features/bookingRequests/bookingRequests.repository';
import { saveTimeOff } from '../../src/features/hours/hours.repository';
import { saveService } from '../../src/features/services/services.repository';
import { TEST_NOW } from '../support/testClock';
import {
  createDeleteAction,
  createRecordAction,
  pickItem,
  type ActionContext,
} from './ActionContext';

const getStart = (choice: number) => addMinutes(TEST_NOW, 60 * (choice % 50));

/** Mixing the fields of two of these timings is invalid, so they must merge as a group. */
function getTiming(choice: number) {
  const timingWithGap = { durationMin: 120, processingOffsetMin: 45, processingDurationMin: 45 };
  return pickItem([timingWithGap, { durationMin: 30, ...NO_PROCESSING_GAP }], choice);
}

const getTimeOff = (choice: number) => ({
  start: getStart(choice),
  end: addMinutes(getStart(choice), 30),
});

export const SCHEDULING_ACTIONS = {
  createAppointment: createRecordAction('client', ({ session, choice }, { id }) =>
    session.write(writer =>
      createAppointment(writer, { clientId: id, start: getStart(choice), ...getTiming(choice) }),
    ),
  ),
  editAppointment: createRecordAction('appointment', (context, baseline) => {
    const { session, choice, uniqueText } = context;
    const changes = pickItem(
      [
        { start: getStart(choice) },
        getTiming(choice),
        { durationMin: 90 },
        { note: uniqueText },
        { status: 'cancelled' as const },
      ],
      choice,
    );
    return session.write(writer => updateAppointment(writer, { baseline, changes }));
  }),
  deleteAppointment: createDeleteAction('appointment'),

  acceptRequest: createRecordAction('bookingRequest', ({ session, choice }, { id }) => {
    const fields = { clientId: null, start: getStart(choice), ...getTiming(choice) };
    return session.write(writer => acceptBookingRequest(writer, id, fields));
  }),
  declineRequest: createRecordAction('bookingRequest', ({ session }, { id }) =>
    session.write(writer => setRequestStatus(writer, { id, status: 'declined' })),
  ),

  createService: ({ session, choice, uniqueText }: ActionContext) =>
    session.write(writer => saveService(writer, { name: uniqueText, ...getTiming(choice) }, null)),
  editService: createRecordAction('service', ({ session, choice }, baseline) =>
    session.write(writer =>
      saveService(writer, { name: baseline.name, ...getTiming(choice) }, baseline),
    ),
  ),
  deleteService: createDeleteAction('service'),

  createTimeOff: ({ session, choice }: ActionContext) =>
    session.write(writer => saveTimeOff(writer, getTimeOff(choice), null)),
  editTimeOff: createRecordAction('timeOff', ({ session, choice }, baseline) =>
    session.write(writer => saveTimeOff(writer, getTimeOff(choice), baseline)),
  ),
  deleteTimeOff: createDeleteAction('timeOff'),
};
