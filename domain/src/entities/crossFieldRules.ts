import type { ServiceTiming } from '../scheduling/conflicts';
import { getDaysInMonth } from '../time/localDate';
import type { Client } from './clientBook';
import type { EntityFields, EntityName, Payload } from './entities';

const LEAP_YEAR = 2000;

export type Birthday = Pick<Client, 'birthDay' | 'birthMonth' | 'birthYear'>;

/** No birthday is valid, and so is 29 February without a year. */
export function isValidBirthday({ birthDay, birthMonth, birthYear }: Birthday): boolean {
  if (birthDay === null || birthMonth === null) {
    return birthDay === null && birthMonth === null && birthYear === null;
  }
  return birthDay <= getDaysInMonth(birthYear ?? LEAP_YEAR, birthMonth);
}

/** A processing gap has both an offset and a duration, and ends within the service. */
export function isValidProcessingGap(timing: ServiceTiming): boolean {
  const { durationMin, processingOffsetMin, processingDurationMin } = timing;
  if (processingOffsetMin === null || processingDurationMin === null) {
    return processingOffsetMin === processingDurationMin;
  }
  return processingOffsetMin + processingDurationMin <= durationMin;
}

interface CrossFieldRule<Fields> {
  isSatisfied: (fields: Fields, id: string) => boolean;
  message: string;
}

const PROCESSING_GAP_RULE = {
  isSatisfied: isValidProcessingGap,
  message:
    'processingOffsetMin and processingDurationMin must be set together and fit in durationMin',
};

const CROSS_FIELD_RULES: { [Name in EntityName]?: CrossFieldRule<EntityFields<Name>>[] } = {
  client: [
    {
      isSatisfied: isValidBirthday,
      message: 'birthDay, birthMonth and birthYear must form a date',
    },
    {
      isSatisfied: (client, id) => client.referredByClientId !== id,
      message: 'referredByClientId must differ from the client id',
    },
  ],
  appointment: [PROCESSING_GAP_RULE],
  service: [PROCESSING_GAP_RULE],
  timeOff: [{ isSatisfied: ({ start, end }) => start < end, message: 'end must be after start' }],
  payment: [
    {
      isSatisfied: ({ tipCents, amountCents }) => tipCents <= amountCents,
      message: 'tipCents must not exceed amountCents',
    },
  ],
  supplyAdjustment: [
    {
      isSatisfied: ({ kind, quantity }) => kind === 'step' || quantity >= 0,
      message: 'quantity must not be negative when kind is count',
    },
  ],
};

/** Returns the message of the first rule that a complete record violates. */
export function findCrossFieldViolation(
  entity: EntityName,
  id: string,
  fields: Payload,
): string | undefined {
  const rules = CROSS_FIELD_RULES[entity] as CrossFieldRule<Payload>[] | undefined;
  return rules?.find(rule => !rule.isSatisfied(fields, id))?.message;
}
