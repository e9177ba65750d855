import { isCovered, type LatLon, type RegionInfo } from '@breakfast/contract';
import { isStreet } from './addresses/collect';
import type { Settlement } from './addresses/settlements';
import { leastBy, remembered } from './arrays';
import { boxOf, cellAt, holds, overlap, union, widened, type Bounds, type Cell } from './cells';
import { anchorOf, linesOf, roundDegrees, type MapObject } from './map-object';
import { isWalkable } from './walking/foot-access';

/** Cells of 7 km at 45°. */
const COVERAGE_ZOOM = 12;
/** An area reaches this far beyond its last street, as a walk does. */
const FRINGE_METERS = 300;
const MAX_TOWNS = 1000;

/** The box around some points in one cell. */
interface Patch {
  cell: Cell;
  box: Bounds;
  points: number;
}

/** What one piece adds to the region's extent. */
export interface PieceExtent {
  streets: Patch[];
  /** One point of each object. They count only in a region with no streets. */
  others: Patch[];
  /** How many addresses name each town. */
  towns: Map<string, number>;
}

class Patches {
  readonly all = new Map<Cell, Patch>();
  private current: { patch: Patch; limits: Bounds } | undefined;

  add(lon: number, lat: number): void {
    if (!this.current || !holds(this.current.limits, lon, lat)) {
      const cell = cellAt({ lat, lon }, COVERAGE_ZOOM);
      const patch = remembered(this.all, cell, (): Patch => ({
        cell,
        box: [lon, lat, lon, lat],
        points: 0,
      }));
      this.current = { patch, limits: boxOf(cell) };
    }
    const { patch } = this.current;
    if (!holds(patch.box, lon, lat)) patch.box = union(patch.box, [lon, lat, lon, lat]);
    patch.points++;
  }
}

export function surveyExtent(objects: MapObject[], own: MapObject[], box: Bounds): PieceExtent {
  const [streets, others] = [new Patches(), new Patches()];
  for (const { tags, shape } of objects) {
    if (!isStreet(tags) && !isWalkable(tags)) continue;
    for (const line of linesOf(shape)) {
      for (const [lon, lat] of line) if (holds(box, lon, lat)) streets.add(lon, lat);
    }
  }
  const towns = new Map<string, number>();
  for (const { tags, shape } of own) {
    const town = tags['addr:city'];
    if (town) towns.set(town, (towns.get(town) ?? 0) + 1);
    if (streets.all.size > 0) continue;
    const { lat, lon } = anchorOf(shape);
    others.add(lon, lat);
  }
  return { streets: [...streets.all.values()], others: [...others.all.values()], towns };
}

function joinedByCell(patches: Patch[]): Patch[] {
  const cells = new Map<Cell, Patch>();
  for (const { cell, box, points } of patches) {
    const known = cells.get(cell);
    cells.set(cell, {
      cell,
      box: union(box, known?.box ?? box),
      points: points + (known?.points ?? 0),
    });
  }
  return [...cells.values()].sort((a, b) => a.cell - b.cell);
}

/** Neighbours in a row are joined while their streets nearly touch and reach about as far north and south. */
function areasOf(patches: Patch[]): Bounds[] {
  const areas: Bounds[] = [];
  patches.forEach(({ cell, box }, at) => {
    const area = widened(box, FRINGE_METERS);
    const last = areas.at(-1);
    const isAlike = (side: 1 | 3): boolean => Math.abs(area[side] - (last?.[side] ?? 0)) < 0.015;
    const goesOn = last && patches[at - 1]?.cell === cell - 1 && overlap(last, area);
    if (goesOn && isAlike(1) && isAlike(3)) areas[areas.length - 1] = union(last, area);
    else areas.push(area);
  });
  return areas.map((area) => area.map((degrees) => Math.round(degrees * 1000) / 1000) as Bounds);
}

function middleOf([west, south, east, north]: Bounds): LatLon {
  return { lat: roundDegrees((south + north) / 2), lon: roundDegrees((west + east) / 2) };
}

/** Extracts carry stray borders, rivers and cities from far away, so all of this goes by the streets. */
export function describeExtent(
  pieces: PieceExtent[],
  settlements: Settlement[],
  fallbackName: string,
): Omit<RegionInfo, 'builtAt'> | undefined {
  const streets = pieces.flatMap((piece) => piece.streets);
  const patches = joinedByCell(
    streets.length > 0 ? streets : pieces.flatMap(({ others }) => others),
  );
  const busiest = leastBy(patches, ({ points }) => -points);
  if (!busiest) return undefined;
  const bounds = patches.map(({ box }) => box).reduce(union);
  const areas = areasOf(patches);

  const covered = settlements
    .filter((settlement) => isCovered({ bounds, areas }, settlement))
    .sort((a, b) => b.people - a.people);
  const towns = covered
    .filter(({ isVillage }) => !isVillage)
    .slice(0, MAX_TOWNS)
    .map(({ name, lat, lon }) => ({ name, lat, lon }));
  const named = new Map<string, number>();
  for (const [town, count] of pieces.flatMap((piece) => [...piece.towns])) {
    named.set(town, (named.get(town) ?? 0) + count);
  }
  const name = leastBy(named, ([, count]) => -count)?.[0] ?? covered[0]?.name ?? fallbackName;
  return { ...(towns[0] ?? { name, ...middleOf(busiest.box) }), bounds, areas, towns };
}
