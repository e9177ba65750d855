import type { Block } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankState } from '@/components/shared/BlankState';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Page } from '@/components/shared/Page';
import { ReadBoundary } from '@/components/shared/ReadBoundary';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { blocksRead, setBlocked } from '@/lib/api/reports';
import { dateText } from '@/lib/dates';
import { useRead } from '@/lib/read';
import { useWrite } from '@/lib/write';

function BlockEntry({ block }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const lift = useWrite({
    send: () => setBlocked(block.id, false),
    refreshes: ['/venues', blocksRead.path],
  });
  return (
    <Card padding="rows" className="pb-3">
      <ListRow icon="slash" title={block.authorName} subtitle={dateText(block.createdAt)} />
      <SubmitButton
        write={lift}
        compact
        variant="tonal"
        label={t('reports.unblock', { name: block.authorName })}
        onPress={() => lift.run()}
      />
    </Card>
  );
}

export function BlockedPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('reports.blocks')} backTo="/account">
      <ReadBoundary
        read={useRead(blocksRead)}
        isEmpty={({ blocks }) => blocks.length === 0}
        empty={
          <BlankState icon="slash" title={t('reports.none')} message={t('reports.noneHint')} />
        }
      >
        {({ blocks }) => blocks.map((block) => <BlockEntry key={block.id} block={block} />)}
      </ReadBoundary>
    </Page>
  );
}
