import type { Client } from '@foilio/domain/entities/clientBook';
import { normalizeForSearch } from '@foilio/domain/text';

export type ClientIdentity = Pick<
  Client,
  'name' | 'phone' | 'email' | 'birthDay' | 'birthMonth' | 'birthYear'
>;

export function getNameKey(name: string): string {
  return normalizeForSearch(name).replace(/\s+/g, ' ');
}

/** Each key includes the name, because families share a phone and an email. */
export function listContactKeys({ name, phone, email }: ClientIdentity): string[] {
  const nameKey = getNameKey(name);
  return [phone, email].flatMap(detail => (detail === null ? [] : `${nameKey}\n${detail}`));
}

export function areConflicting<Value>(left: Value | null, right: Value | null): boolean {
  return left !== null && right !== null && left !== right;
}

/** A parent and a child can share a name and a phone. */
export function hasConflictingBirthday(left: ClientIdentity, right: ClientIdentity): boolean {
  return (
    areConflicting(left.birthDay, right.birthDay) ||
    areConflicting(left.birthMonth, right.birthMonth) ||
    areConflicting(left.birthYear, right.birthYear)
  );
}

export function addToIndex<Item>(index: Map<string, Item[]>, keys: string[], item: Item): void {
  for (const key of keys) {
    const items = index.get(key);
    if (items) items.push(item);
    else index.set(key, [item]);
  }
}
