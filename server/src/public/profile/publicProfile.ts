import type { Post } from '@foilio/domain/entities/post';
import { serviceSchema, type Service } from '@foilio/domain/entities/scheduling';
import { stylistSchema } from '@foilio/domain/entities/stylist';
import { createFormatters, type Formatters } from '@foilio/domain/formatters';
import type { z } from 'zod';
import type { Queryable } from '../../database/pool';
import { getOwnMediaPath, getPublishedPhotoPaths, type PhotoPaths } from '../../media/mediaAccess';
import { findRecord, listRecords } from '../../sync/readRecords';

// These allowlists are the only way from stored records to a portfolio page.
const stylistAllowlist = stylistSchema
  .pick({
    businessName: true,
    handle: true,
    themeId: true,
    bio: true,
    location: true,
    currency: true,
    country: true,
    timeZone: true,
    uses24HourClock: true,
    workingHours: true,
    minimumNoticeHours: true,
  })
  .strip();

const serviceAllowlist = serviceSchema
  .pick({
    name: true,
    priceCents: true,
    durationMin: true,
    processingOffsetMin: true,
    processingDurationMin: true,
  })
  .strip();

export interface PublicService extends z.output<typeof serviceAllowlist> {
  id: string;
}

export interface PublicPost extends PhotoPaths {
  id: string;
  caption: string;
  tags: string[];
  service: PublicService | undefined;
}

export interface PublicProfile extends z.output<typeof stylistAllowlist> {
  stylistId: string;
  /** The profile holds every change up to this version of the account. */
  syncVersion: string;
  logoPath: string | null;
  services: PublicService[];
  /** Newest first. */
  posts: PublicPost[];
  formatters: Formatters;
}

export function findById<Item extends { id: string }>(
  items: Item[],
  id: string | null | undefined,
): Item | undefined {
  return items.find(item => item.id === id);
}

function toPublicServices(services: Service[]): PublicService[] {
  return services
    .filter(service => service.isPublic)
    .sort((left, right) => left.name.localeCompare(right.name, 'en'))
    .map(service => ({ id: service.id, ...serviceAllowlist.parse(service) }));
}

function toPublicPosts(stylistId: string, posts: Post[], services: PublicService[]): PublicPost[] {
  return posts
    .toSorted((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt))
    .flatMap(post => {
      const photoPaths = getPublishedPhotoPaths(stylistId, post);
      if (!photoPaths) return [];
      const { id, caption, tags, serviceId } = post;
      return { id, caption, tags, service: findById(services, serviceId), ...photoPaths };
    });
}

export async function loadPublicProfile(
  database: Queryable,
  stylistId: string,
  syncVersion: string,
): Promise<PublicProfile | null> {
  const [stylist, storedServices, storedPosts] = await Promise.all([
    findRecord(database, stylistId, 'stylist', stylistId),
    listRecords(database, stylistId, 'service'),
    listRecords(database, stylistId, 'post'),
  ]);
  if (!stylist) return null;
  const services = toPublicServices(storedServices);
  return {
    ...stylistAllowlist.parse(stylist),
    stylistId,
    syncVersion,
    logoPath: getOwnMediaPath(stylistId, stylist.logoUrl),
    services,
    posts: toPublicPosts(stylistId, storedPosts, services),
    formatters: createFormatters(stylist),
  };
}
