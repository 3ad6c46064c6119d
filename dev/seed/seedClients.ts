import type { FormulaContent } from '@foilio/domain/entities/clientBook';
import { getDateParts } from '@foilio/domain/time/localDate';
import type { SalonBuilder } from './SalonBuilder';
import type { ServiceKey } from './seedServices';

export interface SeedClient {
  id: string;
  name: string;
  phone: string;
  serviceKey: ServiceKey;
  formula?: { id: string; content: FormulaContent };
}

const FEATURED_CLIENTS: [string, ServiceKey][] = [
  ['Maya Chen', 'roots'],
  ['Theo Park', 'barberCut'],
  ['Priya Nair', 'balayage'],
  ['Sofia Reyes', 'gloss'],
  ['Ava Lindqvist', 'highlights'],
  ['Jordan Blake', 'fade'],
  ['Noor Haddad', 'cut'],
  ['Ruth Okafor', 'cut'],
  ['Élodie Marchand', 'color'],
  ['Zoë O’Neil', 'balayage'],
];
const FIRST_NAMES =
  'Amara Bianca Camille Dana Esme Farah Greta Hana Imani June Keiko Leah Marisol Nina Opal Paloma Quinn Renee Simone Tessa Uma Vera Wren'.split(
    ' ',
  );
const LAST_NAMES =
  'Alvarez Brooks Castillo Dubois Ellison Foster Grant Hughes Ito Jensen Kowalski Lopez Moreau Novak Osei Patel Rossi Silva Turner'.split(
    ' ',
  );
const SERVICE_ROTATION: ServiceKey[] = [
  'cut',
  'roots',
  'color',
  'highlights',
  'gloss',
  'roots',
  'balayage',
  'cut',
];
const OTHER_CLIENT_COUNT = 80;

const FORMULAS: Partial<Record<ServiceKey, FormulaContent>> = {
  roots: {
    title: 'Honey roots',
    baseColor: '30 g 6N + 10 g 6A',
    highlights: 'Clay lightener, 1 : 2',
    toner: '1 oz 09V + 1 oz 09GB',
    developerVol: 20,
    processMinutes: 35,
    notes: '',
  },
  balayage: {
    title: 'Soft balayage',
    baseColor: '',
    highlights: 'Clay lightener with bond builder',
    toner: '2 oz 09P + 0.5 oz 09V',
    developerVol: 30,
    processMinutes: 45,
    notes: 'Lifts warm at the nape. Check at 30.',
  },
  color: {
    title: 'Copper all-over',
    baseColor: '40 g 7/43 + 20 g 6/4',
    highlights: '',
    toner: '',
    developerVol: 20,
    processMinutes: 35,
    notes: '',
  },
  highlights: {
    title: 'Icy foils',
    baseColor: '',
    highlights: 'Powder lightener, 1 : 2, fine weave',
    toner: '09P + 09T, equal parts',
    developerVol: 20,
    processMinutes: 40,
    notes: '',
  },
  gloss: {
    title: 'Shine gloss',
    baseColor: '',
    highlights: '',
    toner: '1 oz 07C + 1 oz clear',
    developerVol: null,
    processMinutes: 20,
    notes: '',
  },
};

const DETAILS_BY_NAME: Record<string, object> = {
  'Maya Chen': {
    allergyTags: ['latex'],
    allergyNotes: 'Nitrile gloves only.',
    email: 'maya@example.com',
    notes: 'Likes a quiet appointment and an oat latte. Parts on the left.',
  },
  'Priya Nair': {
    allergyTags: ['PPD'],
    allergyNotes: 'PPD-free line only. Patch test anything new.',
  },
  'Theo Park': { notes: '#2 on the sides, scissors on top.' },
};

export function seedClients(salon: SalonBuilder): SeedClient[] {
  const otherClients = Array.from(
    { length: OTHER_CLIENT_COUNT },
    (_, index): [string, ServiceKey] => [
      `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
      SERVICE_ROTATION[index % SERVICE_ROTATION.length] ?? 'cut',
    ],
  );
  const clients: SeedClient[] = [];
  for (const [index, [name, serviceKey]] of [...FEATURED_CLIENTS, ...otherClients].entries()) {
    const birthday = getDateParts(salon.getDate(name === 'Sofia Reyes' ? 0 : 3 + index * 4));
    const phone = `+13125550${100 + index}`;
    const id = salon.addRecord('client', {
      name,
      phone,
      birthDay: birthday.day,
      birthMonth: birthday.month,
      referredByClientId: index === 2 || index === 6 ? clients[0]?.id : null,
      ...DETAILS_BY_NAME[name],
    });
    const content = FORMULAS[serviceKey];
    const formula = content && {
      id: salon.addRecord('formula', { ...content, clientId: id }),
      content,
    };
    if (index === 0)
      salon.addRecord('pinnedReminder', {
        clientId: id,
        text: 'Wedding in June. Keep the length.',
      });
    clients.push({ id, name, phone, serviceKey, formula });
  }
  return clients;
}

export function getSeedClient(clients: SeedClient[], name: string): SeedClient {
  const client = clients.find(candidate => candidate.name === name);
  if (!client) throw new Error(`No seed client has the name ${name}`);
  return client;
}
