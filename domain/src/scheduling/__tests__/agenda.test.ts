import { createAgenda, findProcessingAppointment } from '../agenda';

const toInstant = (time: string) => `2027-04-13T${time}:00.000Z`;

function createAppointment(id: string, time: string, durationMin: number, overrides = {}) {
  return {
    id,
    start: toInstant(time),
    durationMin,
    processingOffsetMin: null,
    processingDurationMin: null,
    status: 'booked' as const,
    ...overrides,
  };
}

const color = createAppointment('color', '10:00', 120, {
  processingOffsetMin: 30,
  processingDurationMin: 35,
});
const cut = createAppointment('cut', '10:30', 30);
const gloss = createAppointment('gloss', '13:00', 60);
const appointments = [color, cut, gloss];

describe('createAgenda', () => {
  test.each([
    ['the next appointment before the day starts', '09:41', color],
    ['the appointment in progress', '10:10', color],
    ['the appointment inside a processing gap', '10:30', cut],
    ['the processing appointment when no other is in progress', '11:00', color],
    ['the next appointment once the previous one has ended', '12:00', gloss],
    ['the last unchecked appointment after the day ends', '15:00', gloss],
  ])('features %s', (_title, time, expected) => {
    expect(createAgenda(appointments, toInstant(time)).featured).toBe(expected);
  });

  test('lists ended appointments that are still booked as awaiting checkout', () => {
    expect(createAgenda(appointments, toInstant('12:30')).awaitingCheckout).toEqual([color, cut]);
  });

  test('keeps a processing appointment among the remaining ones', () => {
    expect(createAgenda(appointments, toInstant('10:40')).remaining).toEqual([color, gloss]);
  });

  test.each(['completed', 'noShow'] as const)('lists a %s appointment only as closed', status => {
    const appointment = { ...gloss, status };
    expect(createAgenda([appointment], toInstant('09:00'))).toEqual({
      featured: undefined,
      awaitingCheckout: [],
      remaining: [],
      closed: [appointment],
    });
  });

  test('omits a cancelled appointment', () => {
    expect(createAgenda([{ ...gloss, status: 'cancelled' }], toInstant('09:00'))).toEqual(
      createAgenda([], toInstant('09:00')),
    );
  });
});

describe('findProcessingAppointment', () => {
  test('returns the appointment whose gap contains the start', () => {
    expect(findProcessingAppointment(cut, appointments)).toBe(color);
  });

  test('returns undefined for a start outside every gap', () => {
    expect(findProcessingAppointment(gloss, appointments)).toBeUndefined();
  });
});
