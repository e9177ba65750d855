// Sorts records into files by a key, so that a later step holds only one key's in memory.
import { appendFileSync, existsSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { readAt, withFile } from '../files';

const MAX_HELD_BYTES = 8 * 2 ** 20;
const READ_BYTES = 4 * 2 ** 20;
const LENGTH_BYTES = 4;

/** Each is a folder in the build's scratch folder. */
export const SPILLS = ['objects', 'coasts', 'sightings', 'books', 'tiles'] as const;
type SpillName = (typeof SPILLS)[number];

/** Threads may add to one key at once, since each flush is a single append. */
export class Spill {
  private readonly folder: string;
  private readonly held = new Map<number, { bytes: Buffer; end: number }>();
  private heldBytes = 0;

  constructor(scratch: string, name: SpillName) {
    this.folder = join(scratch, name);
  }

  add(key: number, record: Uint8Array): void {
    let batch = this.held.get(key);
    if (!batch) this.held.set(key, (batch = { bytes: Buffer.alloc(0), end: 0 }));
    const end = batch.end + LENGTH_BYTES + record.length;
    if (end > batch.bytes.length) {
      const larger = Buffer.allocUnsafe(2 * end);
      batch.bytes.copy(larger, 0, 0, batch.end);
      batch.bytes = larger;
    }
    batch.bytes.set(record, batch.bytes.writeUInt32LE(record.length, batch.end));
    batch.end = end;
    if ((this.heldBytes += record.length) > MAX_HELD_BYTES) this.flush();
  }

  addJson(key: number, record: unknown): void {
    this.add(key, Buffer.from(JSON.stringify(record)));
  }

  flush(): void {
    for (const [key, { bytes, end }] of this.held) {
      appendFileSync(this.fileOf(key), bytes.subarray(0, end));
    }
    this.held.clear();
    this.heldBytes = 0;
  }

  keys(): number[] {
    return readdirSync(this.folder)
      .map(Number)
      .sort((a, b) => a - b);
  }

  bytesOf(key: number): number {
    return statSync(this.fileOf(key), { throwIfNoEntry: false })?.size ?? 0;
  }

  /** Hands over the key's records, in no set order, and frees their disk. */
  take(key: number, use: (record: Buffer) => void): void {
    const path = this.fileOf(key);
    if (!existsSync(path)) return;
    const size = this.bytesOf(key);
    withFile(path, 'r', (file) => {
      for (let position = 0; position < size;) {
        const first = LENGTH_BYTES + readAt(file, position, LENGTH_BYTES).readUInt32LE();
        const chunk = readAt(
          file,
          position,
          Math.min(size - position, Math.max(first, READ_BYTES)),
        );
        if (chunk.length < first) throw new Error(`${path} ends within a record.`);
        let at = 0;
        while (at + LENGTH_BYTES <= chunk.length) {
          const end = at + LENGTH_BYTES + chunk.readUInt32LE(at);
          if (end > chunk.length) break;
          use(chunk.subarray(at + LENGTH_BYTES, end));
          at = end;
        }
        position += at;
      }
    });
    rmSync(path);
  }

  takeJson<Record>(key: number): Record[] {
    const records: Record[] = [];
    this.take(key, (record) => records.push(JSON.parse(record.toString()) as Record));
    return records;
  }

  private fileOf(key: number): string {
    return join(this.folder, String(key));
  }
}
