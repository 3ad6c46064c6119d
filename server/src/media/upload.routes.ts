import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { HttpError } from '../http/HttpError';
import { encodePhoto } from './encodePhoto';
import { savePhoto } from './savePhoto';

const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;

function createFileError(message: string): HttpError {
  return new HttpError(400, 'invalid_request', message, { file: message });
}

/** An error without a system call comes from the multipart parser, not from the disk. */
function rejectMalformedBody(error: NodeJS.ErrnoException): never {
  throw error.syscall ? error : createFileError('body must be complete multipart/form-data');
}

async function writeUploadedFile(request: FastifyRequest, filePath: string): Promise<void> {
  const part = await request.file().catch(rejectMalformedBody);
  if (part?.fieldname !== 'file') throw createFileError('file is required');
  await pipeline(part.file, createWriteStream(filePath)).catch(rejectMalformedBody);
  if (part.file.truncated) throw new HttpError(413, 'too_large', 'file must be at most 15 MB');
}

export async function registerMediaUploadRoutes(
  app: App,
  dependencies: ServerDependencies,
): Promise<void> {
  await app.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
    throwFileSizeLimit: false,
  });

  // Uploads are spooled to disk, so memory does not grow with their number.
  app.post('/media', async request => {
    const spoolDirectory = await mkdtemp(path.join(tmpdir(), 'foilio-upload-'));
    try {
      const filePath = path.join(spoolDirectory, 'photo');
      await writeUploadedFile(request, filePath);
      return { url: await savePhoto(dependencies, request.stylistId, await encodePhoto(filePath)) };
    } finally {
      await rm(spoolDirectory, { recursive: true, force: true });
    }
  });
}
