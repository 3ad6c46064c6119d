import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '@foilio/domain/time/durations';
import { toInstant } from '@foilio/domain/time/instant';
import sharp from 'sharp';
import type { ServerDependencies } from '../../server/src/dependencies';
import { savePhoto } from '../../server/src/media/savePhoto';
import type { SalonBuilder } from './SalonBuilder';
import { getSeedClient, type SeedClient } from './seedClients';
import { SEED_SERVICES, type ServiceIds, type ServiceKey } from './seedServices';

const POSTS: [caption: string, tags: string[], clientName: string, serviceKey: ServiceKey][] = [
  ['Honey balayage', ['Balayage', 'Blonde'], 'Maya Chen', 'balayage'],
  ['Copper gloss', ['Red'], 'Sofia Reyes', 'gloss'],
  ['Caramel curls', ['Curls', 'Balayage'], 'Noor Haddad', 'balayage'],
  ['Icy blonde', ['Blonde'], 'Ava Lindqvist', 'highlights'],
  ['Cherry cola', ['Red'], 'Priya Nair', 'color'],
  ['Espresso bob', ['Cuts'], 'Élodie Marchand', 'cut'],
  ['Rose gold', ['Blonde'], 'Zoë O’Neil', 'color'],
  ['Silver lob', ['Cuts'], 'Ruth Okafor', 'highlights'],
];

export async function seedPortfolio(
  dependencies: ServerDependencies,
  salon: SalonBuilder,
  serviceIds: ServiceIds,
  clients: SeedClient[],
): Promise<void> {
  async function saveSamplePhoto(caption: string, side: 'before' | 'after'): Promise<string> {
    const fileName = `${caption.toLowerCase().replace(' ', '-')}-${side}.jpg`;
    const content = await readFile(path.join(__dirname, '../samplePhotos', fileName));
    const { width, height } = await sharp(content).metadata();
    return savePhoto(dependencies, salon.stylist.id, { content, width, height });
  }

  const postIds: string[] = [];
  for (const [index, [caption, tags, clientName, serviceKey]] of POSTS.entries()) {
    const post = {
      caption,
      tags,
      clientId: getSeedClient(clients, clientName).id,
      serviceId: serviceIds[serviceKey],
      isPublic: caption !== 'Caramel curls',
      beforePhotoId: randomUUID(),
      beforeUrl: await saveSamplePhoto(caption, 'before'),
      afterPhotoId: randomUUID(),
      afterUrl: await saveSamplePhoto(caption, 'after'),
    };
    postIds.push(
      salon.addRecord('post', post, { createdAt: salon.getInstant(-3 - index * 9, '17:00') }),
    );
  }

  const requests = [
    {
      name: 'Lily Vega',
      phone: '+17735550142',
      serviceKey: 'balayage',
      postId: postIds[0],
      dayOffset: 3,
      message: 'I love this look! My hair is dark brown and has never been colored.',
    },
    {
      name: 'Marcus Webb',
      phone: '+17735550188',
      serviceKey: 'fade',
      postId: null,
      dayOffset: 4,
      message: '',
    },
  ] as const;
  for (const [index, { serviceKey, dayOffset, ...request }] of requests.entries()) {
    salon.addRecord(
      'bookingRequest',
      {
        ...request,
        stylistHandle: salon.stylist.handle,
        service: SEED_SERVICES[serviceKey].name,
        serviceId: serviceIds[serviceKey],
        preferredStart: salon.getInstant(dayOffset, '14:30'),
      },
      { createdAt: toInstant(salon.nowMs - (2 + index * 9) * HOUR_MS) },
    );
  }
}
