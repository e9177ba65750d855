import { TAGS, type Category, type Tag } from '@breakfast/contract';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/shared/Chip';
import { tagsOf, withTag } from '@/lib/discover/filters';
import { tagText } from '@/lib/tag-text';
import type { Discovery } from './use-discovery';

const DIETS: readonly Category[] = ['vegan', 'gluten-free', 'lactose-free'];

// With "Open now", these fill the widest column. The rest follow once the screen is painted.
const CHIPS_IN_SIGHT = 5;

/** Each chip shows how many places a tap on it would leave. */
export function QuickFilters({ wishes, change, ...found }: Discovery): ReactNode {
  const { t } = useTranslation();
  // The saved list is only a first page, so its counts would promise too little.
  const results = found.results?.isStandIn ? null : found.results;
  const chosen = tagsOf(wishes);
  // Chosen tags come first, but a chip never moves away from under the finger that tapped it.
  const [ledWhenTapped, setLedWhenTapped] = useState<Partial<Record<Tag, boolean>>>({});
  const leads = (tag: Tag): boolean => ledWhenTapped[tag] ?? chosen.includes(tag);
  const drawn = useDeferredValue<number>(TAGS.length, CHIPS_IN_SIGHT);

  function chipFor(tag: Tag): ReactNode {
    const isChosen = chosen.includes(tag);
    return (
      <Chip
        key={tag}
        label={tagText(tag, wishes.dedicated)}
        selected={isChosen}
        count={isChosen ? undefined : results?.facets[tag]}
        onPress={() => {
          setLedWhenTapped({ ...ledWhenTapped, [tag]: leads(tag) });
          change(withTag(wishes, tag, !isChosen));
        }}
      />
    );
  }

  // For those who came with a diet: places where everything suits it.
  const diets = wishes.categories.filter((tag) => DIETS.includes(tag) && leads(tag));
  const coversDiets = ({ dedicated }: { dedicated: readonly Category[] }): boolean =>
    diets.every((diet) => dedicated.includes(diet));
  const isStrict = coversDiets(wishes);
  const canCount = results && results.venues.length >= results.total;
  const others = wishes.dedicated.filter((tag) => !diets.includes(tag));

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
        {TAGS.filter(leads).map(chipFor)}
        <Chip
          label={t('discover.filters.openNow')}
          selected={wishes.openNow}
          count={wishes.openNow ? undefined : results?.openNowTotal}
          onPress={() => change({ openNow: !wishes.openNow })}
        />
        {diets.length > 0 && (
          <Chip
            label={t('discover.filters.dedicated')}
            selected={isStrict}
            count={canCount && !isStrict ? results.venues.filter(coversDiets).length : undefined}
            onPress={() => change({ dedicated: isStrict ? others : [...others, ...diets] })}
          />
        )}
        {TAGS.filter((tag) => !leads(tag))
          .slice(0, drawn)
          .map(chipFor)}
      </View>
    </ScrollView>
  );
}
