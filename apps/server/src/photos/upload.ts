import { hash } from 'node:crypto';
import { LIMITS } from '@breakfast/contract';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import { invalid, Refusal } from '../http/refusal';
import { workQueue } from '../limits/work-queue';
import type { PhotoFiles } from './files';
import { resizePhoto } from './resize';

const FIELD = 'photo';
const FORM_OVERHEAD_BYTES = 64 * 1024;

// Uploads that wait their turn stay unread in their sockets, so memory holds 24 of them at most.
const receiving = workQueue({ atOnce: 24, waiting: 200 });
const decoding = workQueue({ atOnce: 2, waiting: 24 });

function tooLarge(): Refusal {
  return new Refusal('too_large', {
    message: `A photo can be at most ${LIMITS.photoBytes / 1024 ** 2} MB.`,
  });
}

export async function acceptUploads(api: Api): Promise<void> {
  await api.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024 },
  });
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const malformed = (): never => {
    throw invalid({ [FIELD]: { key: 'malformed' } });
  };
  // A client that left while it waited would never finish the form, and would keep its turn.
  if (request.raw.destroyed) malformed();
  const part = await request.file().catch(malformed);
  // The parser would go on to the file's end, which a body of no stated length need not have.
  part?.file.once('limit', () => {
    part.file.destroy();
    request.raw.unpipe().resume();
  });
  const bytes = await part?.toBuffer().catch(() => (part.file.truncated ? null : malformed()));
  if (part?.file.truncated) throw tooLarge();
  if (!bytes || part?.fieldname !== FIELD) throw invalid({ [FIELD]: { key: 'required' } });
  return bytes;
}

/** Reads and resizes the request's photo, and hands it to `store`. */
export function receivePhoto<Result>(
  request: FastifyRequest,
  store: (files: PhotoFiles) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) {
    throw new Refusal('unsupported_type', {
      message: `Send the photo as multipart/form-data, in the field "${FIELD}".`,
    });
  }
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + FORM_OVERHEAD_BYTES) {
    throw tooLarge();
  }
  return receiving(async () => {
    const bytes = await readUpload(request);
    // The file stands for the body, so that an Idempotency-Key tells one photo from another.
    request.body = hash('sha256', bytes);
    return store(await decoding(() => resizePhoto(bytes)));
  });
}
