import type { Venue } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EarningSheet } from '@/components/my-venue/EarningSheet';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { ChoiceGroup } from '@/components/shared/ChoiceGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { offeredRewards, rewardsRead } from '@/lib/api/rewards';
import { currentLanguage } from '@/lib/i18n';
import { drawPoster, POSTER_FORMATS, type PosterFormat } from '@/lib/poster/poster';
import { posterContent } from '@/lib/poster/poster-content';
import { printDrawing, shareDrawing } from '@/lib/poster/print';
import { useRead } from '@/lib/read';
import { openScreen } from '@/stores/navigation';
import { hideHint } from '@/stores/owner-hints';
import { DrawingView } from './DrawingView';

const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'it', label: 'Italiano' },
] as const;

const OUTPUTS = { share: shareDrawing, print: printDrawing };
type Output = keyof typeof OUTPUTS;

export function PosterMaker({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const [format, setFormat] = useState<PosterFormat>('a4');
  const [language, setLanguage] = useState(currentLanguage);
  const [rewardId, setRewardId] = useState<string>();
  const [isEditing, setEditing] = useState(false);
  const [progress, setProgress] = useState<Output | 'failed' | null>(null);
  const read = useRead(rewardsRead(venue.id));
  const rewards = offeredRewards(read.data);
  const reward = rewards.find(({ id }) => id === rewardId) ?? rewards.at(-1);
  const content = posterContent(venue, reward, language);
  const drawing = drawPoster(content, format);

  async function put(output: Output): Promise<void> {
    setProgress(output);
    try {
      await OUTPUTS[output](drawing, t(`registration.poster.file.${format}`));
      hideHint('poster');
      setProgress(null);
    } catch {
      setProgress('failed');
    }
  }

  const { name, earning } = content;
  return (
    <Page
      title={t('registration.poster.title')}
      backTo="/my-venue"
      footer={
        <>
          {progress === 'failed' && (
            <Notice kind="error" message={t('registration.poster.failed')} />
          )}
          <View className="flex-row flex-wrap gap-2">
            {(['share', 'print'] as const).map((output) => (
              <Button
                key={output}
                className="grow"
                variant={output === 'print' ? 'primary' : 'tonal'}
                icon={output === 'print' ? 'printer' : 'share-2'}
                label={t(`registration.poster.${output}`)}
                loading={progress === output}
                disabled={read.isLoading}
                onPress={() => void put(output)}
              />
            ))}
          </View>
        </>
      }
    >
      {venue.status !== 'approved' && (
        <Notice kind="warning" message={t('registration.poster.notLive')} />
      )}
      <SegmentedControl
        label={t('registration.poster.format')}
        options={POSTER_FORMATS.map((value) => ({
          value,
          label: t(`registration.poster.${value}`),
        }))}
        value={format}
        onChange={setFormat}
      />
      <DrawingView
        drawing={drawing}
        label={[t('registration.poster.preview'), name, earning, reward?.title]
          .filter(Boolean)
          .join('. ')}
      />
      <SegmentedControl
        label={t('registration.poster.language')}
        options={LANGUAGES}
        value={language}
        onChange={setLanguage}
      />
      <Card padding="rows">
        <ListRow
          icon="award"
          title={t('registration.earning.title')}
          subtitle={venue.earning || t('registration.poster.noEarning')}
          onPress={() => setEditing(true)}
        />
        {read.data && !reward && (
          <ListRow
            icon="gift"
            title={t('registration.nextSteps.rewards.title')}
            subtitle={t('registration.poster.noReward')}
            onPress={() => openScreen('/my-rewards')}
          />
        )}
      </Card>
      {rewards.length > 1 && (
        <ChoiceGroup label={t('registration.poster.reward')}>
          {rewards.map(({ id, title }) => (
            <Chip
              key={id}
              role="radio"
              label={title}
              selected={id === reward?.id}
              onPress={() => setRewardId(id)}
            />
          ))}
        </ChoiceGroup>
      )}
      {isEditing && <EarningSheet venue={venue} onClose={() => setEditing(false)} />}
    </Page>
  );
}
