// The field numbers are those of https://github.com/openstreetmap/OSM-binary/blob/master/osmpbf/osmformat.proto
import { PbfReader } from 'pbf';
import type { OsmTags } from '../map-object';

const KINDS = ['node', 'way', 'relation'] as const;
export type ElementKind = (typeof KINDS)[number];

/** In columns, since a country has hundreds of millions. Positions are in `UNITS_PER_DEGREE`. */
export interface Nodes {
  ids: number[];
  lons: number[];
  lats: number[];
  /** By position in the columns. */
  tags: Map<number, OsmTags>;
}

export interface Way {
  id: number;
  tags?: OsmTags;
  refs: number[];
  /** Empty unless the file keeps its nodes' positions on the ways. */
  lons: number[];
  lats: number[];
}

export interface OsmMember {
  type: ElementKind;
  ref: number;
  role: string;
}

export interface Relation {
  id: number;
  tags?: OsmTags;
  members: OsmMember[];
}

export interface Block {
  nodes: Nodes;
  ways: Way[];
  relations: Relation[];
  counts: Record<ElementKind, number>;
}

const NANODEGREES_PER_UNIT = 100;
/** No step reads these, and they are half of all tags. */
const UNUSED_KEY =
  /^(addr:\w+:|(source|note|ref|check_date|species|genus|taxon|leaf|roof|tiger)([:_]|$)|building:|(surface|smoothness|lit|lanes|maxspeed|oneway|created_by)$)|wikidata$/;
const NONE: number[] = [];

class BlockDecoder {
  readonly block: Block = {
    nodes: { ids: [], lons: [], lats: [], tags: new Map() },
    ways: [],
    relations: [],
    counts: { node: 0, way: 0, relation: 0 },
  };
  private readonly pbf: PbfReader;
  private readonly stringStarts: number[] = [];
  private readonly strings: (string | undefined)[];
  private readonly usedKeys: (boolean | undefined)[];
  private readonly stringReader: PbfReader;
  private granularity = NANODEGREES_PER_UNIT;
  private latOffset = 0;
  private lonOffset = 0;

  constructor(bytes: Buffer, kinds: ElementKind[]) {
    const pbf = (this.pbf = new PbfReader(bytes));
    this.stringReader = new PbfReader(bytes);
    const groupStarts: number[] = [];
    for (let field = pbf.nextField(); field > 0; field = pbf.nextField()) {
      if (field === 1) pbf.readMessage(() => this.stringStarts.push(pbf.pos), null);
      else if (field === 2) groupStarts.push(pbf.pos);
      else if (field === 17) this.granularity = pbf.readVarint();
      else if (field === 19) this.latOffset = pbf.readVarint(true);
      else if (field === 20) this.lonOffset = pbf.readVarint(true);
    }
    this.strings = new Array<string | undefined>(this.stringStarts.length);
    this.usedKeys = new Array<boolean | undefined>(this.stringStarts.length);
    const { counts } = this.block;
    for (const start of groupStarts) {
      pbf.pos = start;
      const end = this.end();
      for (let field = pbf.nextField(end); field > 0; field = pbf.nextField(end)) {
        const kind = KINDS[Math.max(0, field - 2)];
        if (kind === undefined) continue;
        counts[kind]++;
        if (!kinds.includes(kind)) continue;
        if (field === 2) this.readDenseNodes();
        else this.readElement(kind);
      }
    }
    if (kinds.includes('node')) counts.node = this.block.nodes.ids.length;
  }

  /** Of the message or list that begins here. */
  private end(): number {
    const end = this.pbf.readVarint() + this.pbf.pos;
    if (end > this.pbf.length) throw new RangeError('A message runs past its block');
    return end;
  }

  private text(id: number | undefined): string {
    const start = this.stringStarts[id ?? -1];
    if (id === undefined || start === undefined) throw new RangeError('No such string');
    this.stringReader.pos = start;
    return (this.strings[id] ??= this.stringReader.readString());
  }

  private addTag(tags: Record<string, string>, key = -1, value = -1): void {
    if ((this.usedKeys[key] ??= !UNUSED_KEY.test(this.text(key))))
      tags[this.text(key)] = this.text(value);
  }

  /** Each number is stored as its difference from the one before. */
  private readDeltas(): number[] {
    const { pbf } = this;
    const values: number[] = [];
    for (let value = 0, end = this.end(); pbf.pos < end;) values.push((value += pbf.readSVarint()));
    return values;
  }

  private inUnits(values: number[], offset: number): number[] {
    if (offset === 0 && this.granularity === NANODEGREES_PER_UNIT) return values;
    return values.map((value) =>
      Math.round((offset + value * this.granularity) / NANODEGREES_PER_UNIT),
    );
  }

  private readDenseNodes(): void {
    const { pbf } = this;
    const { nodes } = this.block;
    let index = nodes.ids.length;
    for (let end = this.end(), field = pbf.nextField(end); field > 0; field = pbf.nextField(end)) {
      if (field === 1) nodes.ids = nodes.ids.concat(this.readDeltas());
      else if (field === 8)
        nodes.lats = nodes.lats.concat(this.inUnits(this.readDeltas(), this.latOffset));
      else if (field === 9)
        nodes.lons = nodes.lons.concat(this.inUnits(this.readDeltas(), this.lonOffset));
      else if (field === 10) {
        // Keys and values take turns, and a zero ends each node's.
        for (const listEnd = this.end(); pbf.pos < listEnd; index++) {
          let tags: Record<string, string> | undefined;
          for (let key = pbf.readVarint(); key > 0; key = pbf.readVarint()) {
            this.addTag((tags ??= {}), key, pbf.readVarint());
          }
          if (tags) nodes.tags.set(index, tags);
        }
      }
    }
    if (nodes.lats.length !== nodes.ids.length || nodes.lons.length !== nodes.ids.length) {
      throw new RangeError('Some nodes have no position');
    }
  }

  /** The three kinds share their id and tags, and each has its own use for the fields 8 to 10. */
  private readElement(kind: ElementKind): void {
    const { pbf, block } = this;
    let id = 0;
    let keys = NONE;
    let values = NONE;
    const lists = [NONE, NONE, NONE];
    for (let end = this.end(), field = pbf.nextField(end); field > 0; field = pbf.nextField(end)) {
      if (field === 1) id = kind === 'node' ? pbf.readSVarint() : pbf.readVarint(true);
      else if (field === 2) keys = pbf.readPackedVarint();
      else if (field === 3) values = pbf.readPackedVarint();
      else if (field < 8 || field > 10) continue;
      else if (kind === 'node') lists[field - 8] = [pbf.readSVarint()];
      else
        lists[field - 8] =
          kind === 'way' || field === 9 ? this.readDeltas() : pbf.readPackedVarint();
    }
    let tags: Record<string, string> | undefined;
    for (let at = 0; at < keys.length; at++) this.addTag((tags ??= {}), keys[at], values[at]);

    const [first = NONE, second = NONE, third = NONE] = lists;
    if (kind === 'way') {
      const [lats, lons] = [
        this.inUnits(second, this.latOffset),
        this.inUnits(third, this.lonOffset),
      ];
      block.ways.push({ id, tags, refs: first, lats, lons });
    } else if (kind === 'relation') {
      const members = second.map((ref, at) => ({
        type: KINDS[third[at] ?? 0] ?? 'node',
        ref,
        role: this.text(first[at]),
      }));
      block.relations.push({ id, tags, members });
    } else {
      if (tags) block.nodes.tags.set(block.nodes.ids.length, tags);
      block.nodes.ids.push(id);
      block.nodes.lats.push(this.inUnits(first, this.latOffset)[0] ?? 0);
      block.nodes.lons.push(this.inUnits(second, this.lonOffset)[0] ?? 0);
    }
  }
}

export function decodeBlock(bytes: Buffer, kinds: ElementKind[]): Block {
  return new BlockDecoder(bytes, kinds).block;
}
