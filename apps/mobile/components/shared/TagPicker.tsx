import { CATEGORIES, FEATURES, type Category, type Feature, type Tag } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { isTextLarge } from '@/lib/text-scale';
import { CheckRow } from './CheckRow';
import { FieldError } from './FieldError';
import { SectionHeading } from './SectionHeading';

interface PickerProps<Name extends Tag> {
  chosen: readonly Name[];
  onChange: (chosen: Name[]) => void;
  /** By default, all of the group. */
  offered?: readonly Name[];
  /** How many venues each tag would find. */
  counts?: Partial<Record<Tag, number>>;
  error?: string;
}

/** Half of a narrower screen cannot hold both a long word and its count. */
const WIDTH_FOR_COUNTS = 375;

const GROUP_ICONS = { categories: 'coffee', features: 'sun' } as const;

function TagGroup<Name extends Tag>({
  group,
  tags,
  offered = tags,
  chosen,
  onChange,
  counts,
  error,
}: PickerProps<Name> & { group: keyof typeof GROUP_ICONS; tags: readonly Name[] }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isPaired = !isTextLarge() && (!counts || width >= WIDTH_FOR_COUNTS);
  const title = t(`common.${group}`);
  return (
    <View role="group" aria-label={title} className="gap-2">
      <SectionHeading icon={GROUP_ICONS[group]} title={title} />
      <FieldError message={error} />
      <View className="flex-row flex-wrap justify-between gap-y-2">
        {offered.map((tag) => (
          <CheckRow
            key={tag}
            half={isPaired}
            label={t(`tags.${tag as Tag}`)}
            note={counts?.[tag]}
            checked={chosen.includes(tag)}
            onChange={(checked) =>
              onChange(tags.filter((each) => (each === tag ? checked : chosen.includes(each))))
            }
          />
        ))}
      </View>
    </View>
  );
}

export function CategoryChoices(props: PickerProps<Category>): ReactNode {
  return <TagGroup group="categories" tags={CATEGORIES} {...props} />;
}

export function FeatureChoices(props: PickerProps<Feature>): ReactNode {
  return <TagGroup group="features" tags={FEATURES} {...props} />;
}
