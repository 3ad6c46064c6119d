import { MAX_DURATION_MIN, type TimeOff } from '@foilio/domain/entities/scheduling';
import {
  getAppointmentRange,
  getProcessingRange,
  isActiveAppointment,
} from '@foilio/domain/scheduling/conflicts';
import { findOverlappingPairs } from '@foilio/domain/scheduling/overlaps';
import { addMinutes } from '@foilio/domain/time/instant';
import type { LocalDate } from '@foilio/domain/time/localDate';
import { toInstantRange } from '@foilio/domain/time/timeZone';
import type { AppointmentWithClient } from '../../appointments/appointments.repository';
import type { Schedule } from '../calendar.repository';
import { containsSpan, getDaySpan, hasSpanOverlap, type DaySpan } from './daySpans';

/** The share of a host's width that stays free for its "Processing" label. */
export const NESTED_INSET = 0.32;

interface DayEntry {
  appointment: AppointmentWithClient;
  span: DaySpan;
  gapSpan: DaySpan | null;
  hasOverlap: boolean;
}

/** Fractions of the day column's width. */
interface Lane {
  left: number;
  width: number;
}

/** A nested entry lies inside the processing gap of another. */
export type PositionedEntry = DayEntry & Lane & { isNested: boolean };

export interface DayLayout {
  date: LocalDate;
  /** In drawing order: a nested entry follows its host. */
  entries: PositionedEntry[];
  timeOff: { period: TimeOff; span: DaySpan }[];
}

/** Splits entries, sorted by start, into groups that share no time with each other. */
function groupOverlapping(entries: readonly DayEntry[]): DayEntry[][] {
  const groups: DayEntry[][] = [];
  for (const entry of entries) {
    const group = groups.at(-1);
    if (group?.some(other => hasSpanOverlap(other.span, entry.span))) group.push(entry);
    else groups.push([entry]);
  }
  return groups;
}

function assignColumns(group: readonly DayEntry[]): DayEntry[][] {
  const columns: DayEntry[][] = [];
  for (const entry of group) {
    const column = columns.find(
      members => !members.some(other => hasSpanOverlap(other.span, entry.span)),
    );
    if (column) column.push(entry);
    else columns.push([entry]);
  }
  return columns;
}

function positionEntries(entries: DayEntry[], lane: Lane, isNested: boolean): PositionedEntry[] {
  const nestedByHost = new Map<DayEntry, DayEntry[]>();
  for (const entry of entries) {
    const host = [...nestedByHost.keys()].find(
      ({ gapSpan }) => gapSpan && containsSpan(gapSpan, entry.span),
    );
    if (host) nestedByHost.get(host)?.push(entry);
    else nestedByHost.set(entry, []);
  }

  const positioned: PositionedEntry[] = [];
  for (const columns of groupOverlapping([...nestedByHost.keys()]).map(assignColumns)) {
    const width = lane.width / columns.length;
    for (const [columnIndex, column] of columns.entries()) {
      const left = lane.left + columnIndex * width;
      const nestedLane = { left: left + width * NESTED_INSET, width: width * (1 - NESTED_INSET) };
      for (const entry of column) {
        positioned.push({ ...entry, left, width, isNested });
        positioned.push(...positionEntries(nestedByHost.get(entry) ?? [], nestedLane, true));
      }
    }
  }
  return positioned;
}

/** Leaves out cancelled and no-show appointments, whose time is available again. */
export function createDayLayout(date: LocalDate, schedule: Schedule, timeZone: string): DayLayout {
  const day = toInstantRange({ firstDate: date, lastDate: date }, timeZone);
  // Comparing instants first spares the zone conversions for the rest of the week.
  const earliestStart = addMinutes(day.start, -MAX_DURATION_MIN);
  const entries = schedule.appointments
    .filter(({ start }) => start > earliestStart && start < day.end)
    .filter(isActiveAppointment)
    .flatMap(appointment => {
      const span = getDaySpan(getAppointmentRange(appointment), date, timeZone);
      if (!span) return [];
      const gapRange = getProcessingRange(appointment);
      return { appointment, span, gapSpan: gapRange && getDaySpan(gapRange, date, timeZone) };
    })
    .sort((left, right) => left.span.startMinute - right.span.startMinute);
  const overlapping = findOverlappingPairs(entries.map(entry => entry.appointment)).flat();

  return {
    date,
    entries: positionEntries(
      entries.map(entry => ({ ...entry, hasOverlap: overlapping.includes(entry.appointment) })),
      { left: 0, width: 1 },
      false,
    ),
    timeOff: schedule.timeOff.flatMap(period => {
      const span = getDaySpan(period, date, timeZone);
      return span ? { period, span } : [];
    }),
  };
}
