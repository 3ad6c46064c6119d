import { messages } from './today/messages';
import { services, timing } from './today/services';

export const today = { messages, services, timing } as const;
