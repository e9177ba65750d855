import { valuesOf, type OsmTags } from '../map-object';

const WALKABLE =
  /^((trunk|primary|secondary|tertiary)(_link)?|residential|unclassified|living_street|road|service|track|pedestrian|footway|path|steps|cycleway|bridleway|corridor|platform|elevator)$/;
const NOT_BUILT = /^(construction|proposed|planned|abandoned|razed|disused|no)$/;
const REFUSED =
  /^(no|private|military|permit|customers|use_sidepath|delivery|agricultural|forestry|emergency)$/;
const ALPINE = /^(alpine|demanding_alpine|difficult_alpine)_hiking$/;

/** The tag for walkers overrides the one for everybody. */
function refusesWalkers(tags: OsmTags): boolean {
  const rules = valuesOf(tags.foot ?? tags.access);
  return rules.length > 0 && rules.every((rule) => REFUSED.test(rule));
}

export function isWalkable(tags: OsmTags): boolean {
  const kind = tags.highway ?? (tags.man_made === 'pier' ? 'footway' : undefined);
  if (kind === undefined || NOT_BUILT.test(kind) || refusesWalkers(tags)) return false;
  if (/^(yes|designated|permissive)$/.test(tags.foot ?? '')) return true;
  return WALKABLE.test(kind) && tags.motorroad !== 'yes' && !ALPINE.test(tags.sac_scale ?? '');
}

/** A gate that is private or locked. */
export function blocksWalkers(tags: OsmTags): boolean {
  return tags.barrier !== undefined && (refusesWalkers(tags) || tags.locked === 'yes');
}
