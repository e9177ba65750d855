import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { OsmTags } from '../../src/map-object';
import type { OsmMember } from '../../src/sources/pbf-block';

export type OsmElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[]; points?: { lat: number; lon: number }[] }
  | { type: 'relation'; members: OsmMember[] }
);

const MEMBER_TYPES = ['node', 'way', 'relation'];
const GROUP_FIELDS = { node: 1, way: 3, relation: 4 };

function encoded(write: (pbf: PbfWriter) => void): Buffer {
  const pbf = new PbfWriter();
  write(pbf);
  return Buffer.from(pbf.finish());
}

function framed(type: string, block: Buffer): Buffer {
  const blob = encoded((pbf) => {
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block));
  });
  const header = encoded((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function deltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function dataBlock(elements: OsmElement[]): Buffer {
  const strings = new Map([['', 0]]);
  const stringId = (text = ''): number =>
    strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const writeElement = (element: OsmElement, pbf: PbfWriter): void => {
    if (element.type === 'node') pbf.writeSVarintField(1, element.id);
    else pbf.writeVarintField(1, element.id);
    pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(stringId));
    pbf.writePackedVarint(3, Object.values(element.tags ?? {}).map(stringId));
    if (element.type === 'node') {
      pbf.writeSVarintField(8, Math.round(element.lat * 1e7));
      pbf.writeSVarintField(9, Math.round(element.lon * 1e7));
    } else if (element.type === 'way') {
      pbf.writePackedSVarint(8, deltas(element.refs));
      const along = (axis: 'lat' | 'lon') =>
        (element.points ?? []).map((point) => Math.round(point[axis] * 1e7));
      pbf.writePackedSVarint(9, deltas(along('lat')));
      pbf.writePackedSVarint(10, deltas(along('lon')));
    } else {
      const { members } = element;
      pbf.writePackedVarint(
        8,
        members.map(({ role }) => stringId(role)),
      );
      pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
      pbf.writePackedVarint(
        10,
        members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
      );
    }
  };
  const group = encoded((pbf) =>
    elements.forEach((element) =>
      pbf.writeMessage(GROUP_FIELDS[element.type], writeElement, element),
    ),
  );
  const table = encoded((pbf) => strings.forEach((_, text) => pbf.writeStringField(1, text)));
  return encoded((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
}

/** An .osm.pbf file, block by block: the header, then nodes, ways and relations. */
export function osmBlocks(elements: OsmElement[], blockSize = 8000): Buffer[] {
  const header = encoded((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  const blocks = [framed('OSMHeader', header)];
  for (const type of MEMBER_TYPES) {
    const ofType = elements.filter((element) => element.type === type);
    for (let start = 0; start < ofType.length; start += blockSize) {
      blocks.push(framed('OSMData', dataBlock(ofType.slice(start, start + blockSize))));
    }
  }
  return blocks;
}
