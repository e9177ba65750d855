import { DIETS, dietsAmong, TAGS, type Diet, type Tag } from '@breakfast/contract';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/shared/Chip';
import { tagsOf, toggled, withTag } from '@/lib/discover/filters';
import { openAtText } from '@/lib/discover/wording';
import { tagText } from '@/lib/tag-text';
import type { Discovery } from './use-discovery';

/** What people cannot do without comes first. */
const CHIP_ORDER = [...new Set<Tag>([...DIETS, ...TAGS])];

/** In sight for someone who starts with no tag. */
const USUAL_LEADERS: Tag[] = ['vegan', 'gluten-free'];

// With the two for the time, these fill the widest column. The rest follow once the screen is painted.
const CHIPS_IN_SIGHT = 3;

/** Each chip shows how many places a tap on it would leave. */
export function QuickFilters({
  discovery: { filters, counts, change },
  onChooseTime,
}: {
  discovery: Discovery;
  onChooseTime: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const chosen = tagsOf(filters);
  // Chosen tags come first, but a chip never moves away from under the finger that tapped it.
  const [ledWhenTapped, setLedWhenTapped] = useState<Partial<Record<Tag, boolean>>>({});
  const leadsByChoice = chosen.some((tag) => ledWhenTapped[tag] === undefined);
  const [usualLeaders] = useState(chosen.length === 0 ? USUAL_LEADERS : []);
  const leads = (tag: Tag): boolean =>
    ledWhenTapped[tag] ?? (chosen.includes(tag) || (!leadsByChoice && usualLeaders.includes(tag)));
  const drawn = useDeferredValue<number>(Infinity, CHIPS_IN_SIGHT);

  function tagChip(tag: Tag): ReactNode {
    const isChosen = chosen.includes(tag);
    return (
      <Chip
        key={tag}
        label={t(`tags.${tag}`)}
        selected={isChosen}
        count={isChosen ? undefined : counts?.facets[tag]}
        onPress={() => {
          setLedWhenTapped({ ...ledWhenTapped, [tag]: leads(tag) });
          change(withTag(filters, tag, !isChosen));
        }}
      />
    );
  }

  /** Places where everything suits that one diet. Only a whole list can count them. */
  function dedicatedChip(diet: Diet): ReactNode {
    const isChosen = filters.dedicated.includes(diet);
    const venues =
      counts && counts.venues.length >= counts.total && !isChosen ? counts.venues : null;
    return (
      <Chip
        key={`100% ${diet}`}
        label={tagText(diet, [diet])}
        selected={isChosen}
        count={venues?.filter(({ dedicated }) => dedicated.includes(diet)).length}
        onPress={() => change({ dedicated: toggled(filters.dedicated, diet, !isChosen) })}
      />
    );
  }

  /** The stricter choices that a chosen diet brings with it. */
  function stricterChips(tag: Tag): ReactNode[] {
    const diets = chosen.includes(tag) ? dietsAmong([tag]) : [];
    const keptApart = diets.includes('gluten-free') && !leads('gluten-kept-apart');
    return [...diets.map(dedicatedChip), ...(keptApart ? [tagChip('gluten-kept-apart')] : [])];
  }

  const leading = CHIP_ORDER.filter(leads);
  const others = CHIP_ORDER.filter((tag) => !leads(tag))
    .filter(
      (tag) =>
        tag !== 'gluten-kept-apart' || (chosen.includes(tag) && !chosen.includes('gluten-free')),
    )
    .map((tag) => [tagChip(tag), ...stricterChips(tag)]);
  const pointsChip = (
    <Chip
      key="registered"
      label={t('discover.filters.registered')}
      selected={filters.registered}
      count={filters.registered ? undefined : counts?.registeredTotal}
      onPress={() => change({ registered: !filters.registered })}
    />
  );
  others.splice(DIETS.filter((diet) => !leads(diet)).length, 0, [pointsChip]);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View
        role="group"
        aria-label={t('discover.filters.quick')}
        className="flex-row gap-2 px-4 py-3"
      >
        {leading.map(tagChip)}
        {filters.openAt === null && (
          <Chip
            label={t('discover.when.now')}
            selected={filters.openNow}
            count={filters.openNow ? undefined : counts?.openNowTotal}
            onPress={() => change({ openNow: !filters.openNow })}
          />
        )}
        <Chip
          role="button"
          aria-checked={undefined}
          icon="calendar"
          label={
            filters.openAt
              ? t('discover.when.at', { time: openAtText(filters.openAt) })
              : t('discover.when.choose')
          }
          selected={filters.openAt !== null}
          onPress={onChooseTime}
        />
        {leading.flatMap(stricterChips)}
        {others.slice(0, drawn).flat()}
      </View>
    </ScrollView>
  );
}
