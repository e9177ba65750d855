// One file holds every piece's data. Indexes know each part by its slot.
import { deserialize, serialize } from 'node:v8';
import { addTo, readAt, withFile, type SharedFile } from './files';

/** Where a `Part` lies. */
export type Slot<Part> = [start: number, length: number] & { part?: Part };

export function shelve<Part>(shelf: SharedFile, part: Part): Slot<Part> {
  const bytes = serialize(part);
  return [addTo(shelf, bytes), bytes.length];
}

/** Reads parts when they are asked for, and keeps what was made of the latest. */
export class Shelf {
  private readonly kept = new Map<number, { made: unknown; bytes: number }>();
  private keptBytes = 0;

  constructor(
    private readonly path: string,
    private readonly maxBytes: number,
    private readonly damaged: (cause: unknown) => Error,
  ) {}

  read<Part>([start, length]: Slot<Part>): Part {
    try {
      return deserialize(withFile(this.path, 'r', (file) => readAt(file, start, length))) as Part;
    } catch (error) {
      throw this.damaged(error);
    }
  }

  /** `growth` is how many bytes of memory each byte on disk comes to take. */
  load<Part, Made>(slot: Slot<Part>, growth: number, make: (part: Part) => Made): Made {
    const [start, length] = slot;
    const entry = this.kept.get(start) ?? { made: make(this.read(slot)), bytes: length * growth };
    if (!this.kept.delete(start)) this.keptBytes += entry.bytes;
    for (const [oldest, { bytes }] of this.kept) {
      if (this.keptBytes <= this.maxBytes) break;
      this.kept.delete(oldest);
      this.keptBytes -= bytes;
    }
    this.kept.set(start, entry);
    return entry.made as Made;
  }
}
