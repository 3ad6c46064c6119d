import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { ServerDependencies } from '../../server/src/dependencies';
import { savePhoto } from '../../server/src/media/savePhoto';
import { createViewCounter } from '../../server/src/public/views/viewCounter';
import type { SalonBuilder } from './SalonBuilder';
import { getSeedClient, type SeedClient } from './seedClients';
import type { ServiceIds } from './seedServices';

const PAGE_VIEW_COUNT = 486;
/** The caption, tags, client, service and view count of each post, newest first. */
const POSTS = [
  ['Honey balayage', ['Balayage', 'Blonde'], 'Maya Chen', 'balayage', 142],
  ['Copper gloss', ['Red'], 'Sofia Reyes', 'gloss', 88],
  ['Caramel curls', ['Curls', 'Balayage'], 'Noor Haddad', 'balayage', 0],
  ['Icy blonde', ['Blonde'], 'Ava Lindqvist', 'highlights', 97],
  ['Cherry cola', ['Red'], 'Priya Nair', 'color', 54],
  ['Espresso bob', ['Cuts'], 'Élodie Marchand', 'cut', 41],
  ['Rose gold', ['Blonde'], 'Zoë O’Neil', 'color', 63],
  ['Silver lob', ['Cuts'], 'Ruth Okafor', 'highlights', 19],
] as const;

export type PostCaption = (typeof POSTS)[number][0];
export type PostIds = Record<PostCaption, string>;

/** Adds the posts, links each to its client's latest visit, and stores the view counts. */
export async function seedPortfolio(
  dependencies: ServerDependencies,
  salon: SalonBuilder,
  serviceIds: ServiceIds,
  clients: SeedClient[],
): Promise<PostIds> {
  const viewCounter = createViewCounter(dependencies.pool);

  function addViews(viewCount: number, postId?: string): void {
    for (let index = 0; index < viewCount; index++) viewCounter.countView(salon.stylist.id, postId);
  }

  async function saveSamplePhoto(caption: string, side: 'before' | 'after'): Promise<string> {
    const fileName = `${caption.toLowerCase().replace(' ', '-')}-${side}.jpg`;
    const content = await readFile(path.join(__dirname, '../samplePhotos', fileName));
    const { width, height } = await sharp(content).metadata();
    return savePhoto(dependencies, salon.stylist.id, { content, width, height });
  }

  const postIds = {} as PostIds;
  for (const [index, [caption, tags, clientName, serviceKey, viewCount]] of POSTS.entries()) {
    const clientId = getSeedClient(clients, clientName).id;
    const postId = salon.addRecord(
      'post',
      {
        caption,
        tags: [...tags],
        clientId,
        serviceId: serviceIds[serviceKey],
        isPublic: caption !== 'Caramel curls',
        beforePhotoId: randomUUID(),
        beforeUrl: await saveSamplePhoto(caption, 'before'),
        afterPhotoId: randomUUID(),
        afterUrl: await saveSamplePhoto(caption, 'after'),
      },
      { createdAt: salon.getInstant(-3 - index * 9, '17:00') },
    );
    const latestVisit = salon.listClientRecords('visit', clientId).at(-1);
    if (latestVisit) latestVisit.payload.postIds = [postId];
    addViews(viewCount, postId);
    postIds[caption] = postId;
  }

  addViews(PAGE_VIEW_COUNT);
  await viewCounter.flushCounts();
  return postIds;
}
