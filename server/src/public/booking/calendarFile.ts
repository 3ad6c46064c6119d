import type { Instant } from '@foilio/domain/time/instant';
import ICAL from 'ical.js';

export interface CalendarEvent {
  uid: string;
  summary: string;
  location: string;
  url: string;
  start: Instant;
  end: Instant;
}

function toCalendarTime(instant: Instant) {
  return ICAL.Time.fromJSDate(new Date(instant), true);
}

// ical.js escapes a line feed but not a carriage return, at which some readers end the property.
function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ');
}

export function createCalendarFile(event: CalendarEvent, now: Instant): string {
  const eventComponent = new ICAL.Component('vevent');
  eventComponent.addPropertyWithValue('uid', event.uid);
  eventComponent.addPropertyWithValue('dtstamp', toCalendarTime(now));
  eventComponent.addPropertyWithValue('dtstart', toCalendarTime(event.start));
  eventComponent.addPropertyWithValue('dtend', toCalendarTime(event.end));
  eventComponent.addPropertyWithValue('summary', toSingleLine(event.summary));
  if (event.location) eventComponent.addPropertyWithValue('location', toSingleLine(event.location));
  eventComponent.addPropertyWithValue('url', event.url);

  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Foilio//Booking//EN');
  calendar.addSubcomponent(eventComponent);
  return `${calendar.toString()}\r\n`;
}
