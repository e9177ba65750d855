import { isCategory, type Category, type Tag } from '@breakfast/contract';
import { t } from 'i18next';

/** "Vegan", or "100% Vegan" when it is among the dedicated ones. */
export function tagText(tag: Tag, dedicated: readonly Category[]): string {
  const name = t(`tags.${tag}`);
  return isCategory(tag) && dedicated.includes(tag)
    ? t('discover.dedicatedTag', { tag: name })
    : name;
}
