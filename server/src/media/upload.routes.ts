import multipart from '@fastify/multipart';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { HttpError } from '../http/HttpError';
import { encodePhoto } from './encodePhoto';
import { savePhoto } from './savePhoto';

const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;

export async function registerMediaUploadRoutes(
  app: App,
  dependencies: ServerDependencies,
): Promise<void> {
  await app.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1 },
    throwFileSizeLimit: false,
  });

  app.post('/media', async request => {
    const part = await request.file();
    if (part?.fieldname !== 'file') {
      throw new HttpError(400, 'invalid_request', 'file is required', { file: 'file is required' });
    }
    const input = await part.toBuffer();
    if (part.file.truncated) throw new HttpError(413, 'too_large', 'file must be at most 15 MB');
    return { url: await savePhoto(dependencies, request.stylistId, await encodePhoto(input)) };
  });
}
