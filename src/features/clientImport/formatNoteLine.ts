import { i18n } from '../../core/i18n/i18n';

type NoteLabel = 'phone' | 'otherPhone' | 'email' | 'otherEmail' | 'birthday' | 'referrer';

/** A line for a client's notes, for a value that has no field of its own. */
export function formatNoteLine(label: NoteLabel, value: string): string {
  return `${i18n.t(`clientImport.noteLabels.${label}`)}: ${value}`;
}
