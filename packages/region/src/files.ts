import { closeSync, constants, openSync, readSync, writeSync } from 'node:fs';

export function withFile<Result>(
  path: string,
  flags: string | number,
  use: (file: number) => Result,
): Result {
  const file = openSync(path, flags);
  try {
    return use(file);
  } finally {
    closeSync(file);
  }
}

/** Shorter than `length` where the file ends. */
export function readAt(file: number, position: number, length: number): Buffer {
  const bytes = Buffer.allocUnsafeSlow(length);
  return bytes.subarray(0, readSync(file, bytes, 0, length, position));
}

export function bytesOf({ buffer, byteOffset, byteLength }: ArrayBufferView): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}

/** A file that several threads add to at once. Each reserves its stretch by moving `end`. */
export interface SharedFile {
  path: string;
  end: BigInt64Array;
}

export function sharedFile(path: string): SharedFile {
  return { path, end: new BigInt64Array(new SharedArrayBuffer(8)) };
}

/** Gives the position that the bytes were written at. */
export function addTo({ path, end }: SharedFile, bytes: Uint8Array): number {
  const start = Number(Atomics.add(end, 0, BigInt(bytes.length)));
  withFile(path, constants.O_WRONLY | constants.O_CREAT, (file) => {
    for (let done = 0; done < bytes.length;) {
      done += writeSync(file, bytes, done, bytes.length - done, start + done);
    }
  });
  return start;
}

/** Every thread reads the one copy. */
export function sharedNumbers(length: number): Float64Array {
  return new Float64Array(new SharedArrayBuffer(8 * length));
}
