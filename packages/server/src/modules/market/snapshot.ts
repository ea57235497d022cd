import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const compressBody = promisify(gzip);

/** A response that is serialized and compressed once, and then sent to every client. */
export interface Snapshot {
  body: Buffer;
  gzipBody: Buffer;
  etag: string;
}

export async function createSnapshot(response: object): Promise<Snapshot> {
  const body = Buffer.from(JSON.stringify(response));
  // Weak, because both encodings share it. It depends on the content only, so every instance gives the same one.
  const etag = `W/"${createHash('sha1').update(body).digest('base64url')}"`;
  return { body, gzipBody: await compressBody(body), etag };
}

/** Returns a function that builds one snapshot per `source` object, for as long as it is alive. A failure is not kept. */
export function memoizeSnapshot<Source extends object>(
  buildResponse: (source: Source) => object | Promise<object>,
): (source: Source) => Promise<Snapshot> {
  const snapshots = new WeakMap<Source, Promise<Snapshot>>();
  return (source) => {
    const cachedSnapshot = snapshots.get(source);
    if (cachedSnapshot) return cachedSnapshot;
    const snapshot = Promise.resolve(buildResponse(source)).then(createSnapshot);
    snapshots.set(source, snapshot);
    snapshot.catch(() => snapshots.delete(source));
    return snapshot;
  };
}
