import { messages } from './today/messages';

export const today = { messages } as const;
