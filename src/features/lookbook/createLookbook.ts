import { SafeHtml } from '@foilio/domain/html';
import { getTheme } from '@foilio/domain/themes';
import { toString as renderQrCode } from 'qrcode';
import { getRecord } from '../../core/database/readRecords';
import type { DeviceServices } from '../../core/device/DeviceServices';
import { i18n } from '../../core/i18n/i18n';
import type { AccountSession } from '../../core/session/AccountSession';
import { getPageSize, renderPdfDocument } from '../documents/pdfDocument';
import { loadLogoFile } from '../logo/loadLogoFile';
import { loadPostFiles, type PhotoDevice } from '../photos/photoFiles';
import { listPublicPosts } from '../posts/posts.repository';
import { listServices } from '../services/services.repository';
import { getPublicPageUrl } from '../shareLink/publicPageUrl';
import { getLookbookLayout } from './lookbookLayout';
import { renderLookbookPages, type LookbookPost } from './lookbookPages';
import { buildLookbookCss } from './lookbookStyles';

const COVER_WIDTH_PX = 1200;
const LOGO_WIDTH_PX = 300;
const JPEG_QUALITY = 0.8;
const QR_QUIET_ZONE_MODULES = 4;

export interface LookbookProgress {
  /** Equals `postCount` while the PDF is being rendered. */
  preparedCount: number;
  postCount: number;
}

export interface Lookbook {
  uri: string;
  fileName: string;
  /** Public posts whose photos are neither on this device nor downloadable. */
  skippedCount: number;
}

/**
 * Photos are scaled one at a time, so only one is ever decoded at full size. Resolves to null
 * when no public post has its photos available.
 */
export async function createLookbook(
  session: AccountSession,
  device: PhotoDevice & Pick<DeviceServices, 'pdfRenderer'>,
  onProgress: (progress: LookbookProgress) => void,
  signal?: AbortSignal,
): Promise<Lookbook | null> {
  async function encodeDataUri(uri: string, maxWidth: number): Promise<string> {
    const image = await device.imageProcessor.encodeJpeg(uri, { maxWidth, quality: JPEG_QUALITY });
    return `data:image/jpeg;base64,${await device.files.readBase64(image.uri)}`;
  }

  const publicPosts = await listPublicPosts(session.database);
  const layout = getLookbookLayout(publicPosts.length);
  const posts: LookbookPost[] = [];
  let coverImage: string | undefined;
  onProgress({ preparedCount: 0, postCount: publicPosts.length });
  for (const [index, post] of publicPosts.entries()) {
    const files = await loadPostFiles(session, device, post).catch(() => null);
    if (files) {
      coverImage ??= await encodeDataUri(files.afterUri, COVER_WIDTH_PX);
      posts.push({
        caption: post.caption,
        tags: post.tags,
        beforeImage: files.beforeUri && (await encodeDataUri(files.beforeUri, layout.photoWidthPx)),
        afterImage: await encodeDataUri(files.afterUri, layout.photoWidthPx),
      });
    }
    if (signal?.aborted) throw new Error('createLookbook was aborted');
    onProgress({ preparedCount: index + 1, postCount: publicPosts.length });
  }
  if (!coverImage) return null;

  const stylist = await getRecord(session.database, 'stylist', session.stylistId);
  const logoUri = await loadLogoFile(session, device);
  const pageUrl = getPublicPageUrl(device.configuration.serverUrl, stylist.handle);
  const fileName = i18n.t('portfolio.lookbook.fileName', { handle: stylist.handle });
  const pages = renderLookbookPages({
    stylist,
    services: (await listServices(session.database)).filter(service => service.isPublic),
    posts,
    layout,
    coverImage,
    logoImage: logoUri && (await encodeDataUri(logoUri, LOGO_WIDTH_PX)),
    pageUrl,
    qrCode: new SafeHtml(
      await renderQrCode(pageUrl, { type: 'svg', margin: QR_QUIET_ZONE_MODULES }),
    ),
  });
  const uri = await renderPdfDocument(device.pdfRenderer, {
    title: `${stylist.businessName} · ${i18n.t('portfolio.lookbook.title')}`,
    fileName,
    pageSize: getPageSize(stylist.country),
    css: buildLookbookCss(getTheme(stylist.themeId).colors),
    pages,
  });
  return { uri, fileName: `${fileName}.pdf`, skippedCount: publicPosts.length - posts.length };
}
