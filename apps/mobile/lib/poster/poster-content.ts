import type { Reward, Venue } from '@breakfast/contract';
import { absoluteUrl } from '@/lib/api/client';
import type { Language } from '@/lib/i18n';
import { defineTexts } from '@/lib/i18n/define-texts';
import type { PosterContent } from './poster';

// Apart from the app's texts, since the poster has a language of its own.
const WORDS = defineTexts({
  en: {
    kicker: 'Collect points at',
    earning: 'Every breakfast here earns you points',
    costOne: '1 point gets you',
    cost: '# points get you',
    call: 'Scan it with your camera to join',
    footer: 'Free, and nothing to install · Breakfast Bar Finder',
  },
  it: {
    kicker: 'Raccogli punti da',
    earning: 'Ogni colazione qui ti fa guadagnare punti',
    costOne: 'Con 1 punto ricevi',
    cost: 'Con # punti ricevi',
    call: 'Inquadra il codice per iniziare',
    footer: 'Gratis, senza installare nulla · Breakfast Bar Finder',
  },
});

export function posterContent(
  venue: Pick<Venue, 'id' | 'name' | 'earning'>,
  reward: Reward | undefined,
  language: Language,
): PosterContent {
  const { kicker, earning, cost, costOne, call, footer } = WORDS[language];
  return {
    kicker,
    name: venue.name,
    earning: venue.earning || earning,
    reward: reward
      ? {
          title: reward.title,
          cost:
            reward.cost === 1 ? costOne : cost.replace('#', reward.cost.toLocaleString(language)),
        }
      : null,
    call,
    link: absoluteUrl(`/app/venue/${venue.id}`),
    footer,
  };
}
