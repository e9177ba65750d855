import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { numberText } from '@/lib/numbers';

/** Numbers with their names, two to a line. The first stands out. */
export function FigureTiles({ figures }: { figures: [name: string, value: number][] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      {figures.map(([name, value], index) => (
        <Card key={name} accessible padding="tight" className="min-w-[8rem] grow basis-2/5">
          <AppText variant="title" tone={index === 0 ? 'action' : 'ink'}>
            {numberText(value)}
          </AppText>
          <AppText variant="caption" tone="muted">
            {name}
          </AppText>
        </Card>
      ))}
    </View>
  );
}
