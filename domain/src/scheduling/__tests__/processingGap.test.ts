import fc from 'fast-check';
import { isValidProcessingGap } from '../../entities/crossFieldRules';
import { serviceSchema } from '../../entities/scheduling';
import type { ServiceTiming } from '../conflicts';
import { clampProcessingGap, createDefaultProcessingGap } from '../processingGap';

const createMinuteArbitrary = (min: number) =>
  fc.integer({ min: min / 5, max: 96 }).map(stepCount => stepCount * 5);
const timingSchema = serviceSchema.omit({ name: true, createdAt: true });

function isStorable(timing: ServiceTiming): boolean {
  return timingSchema.safeParse(timing).success && isValidProcessingGap(timing);
}

test('clampProcessingGap returns a storable timing for any duration and gap', () => {
  const timingArbitrary = fc.record({
    durationMin: createMinuteArbitrary(15),
    processingOffsetMin: fc.option(createMinuteArbitrary(5)),
    processingDurationMin: fc.option(createMinuteArbitrary(5)),
  });
  fc.assert(
    fc.property(timingArbitrary, timing => isStorable(clampProcessingGap(timing))),
    { seed: 1 },
  );
});

test('clampProcessingGap keeps a gap that fits', () => {
  const timing = { durationMin: 120, processingOffsetMin: 30, processingDurationMin: 35 };
  expect(clampProcessingGap(timing)).toEqual(timing);
});

test('createDefaultProcessingGap returns a storable timing for any duration', () => {
  fc.assert(
    fc.property(createMinuteArbitrary(15), durationMin =>
      isStorable(createDefaultProcessingGap(durationMin)),
    ),
    { seed: 1 },
  );
});
