import { foldText, LENGTHS } from '@breakfast/contract';
import { fitText } from '../fit-text';
import { valuesOf, type OsmTags } from '../map-object';

// Not `name:etymology` or `name:signed`, and no `old_name`, which may be another business's.
const IN_A_LANGUAGE = /^name:[a-z]{2,3}(-[A-Za-z]+)?$/;
const OTHER_NAME = /^(alt|loc|short|official|int)_name(:[a-z]{2,3})?$/;

// A chain may have its name in dozens of languages.
const MAX_OTHER_NAMES = 8;

function tagsLike(tags: OsmTags, key: RegExp): string[] {
  return Object.keys(tags)
    .filter((each) => key.test(each))
    .sort()
    .flatMap((each) => valuesOf(tags[each]));
}

/** Empty when the map gives none in any language. */
export function mainName(tags: OsmTags): string {
  const names = [tags.name ?? '', ...tagsLike(tags, IN_A_LANGUAGE)];
  return names.map((name) => fitText(name, LENGTHS.name.max)).find((name) => name !== '') ?? '';
}

/** Those that say something which the main name does not. */
export function otherNames(tags: OsmTags): string[] {
  const known = [foldText(mainName(tags))];
  const names: string[] = [];
  for (const tag of [...tagsLike(tags, OTHER_NAME), ...tagsLike(tags, IN_A_LANGUAGE)]) {
    const name = fitText(tag, LENGTHS.name.max);
    if (known.some((each) => each.includes(foldText(name)))) continue;
    known.push(foldText(name));
    names.push(name);
  }
  return names.slice(0, MAX_OTHER_NAMES);
}
