import type { CodeKind } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/shared/Sheet';
import { feelSuccess } from '@/lib/haptics';
import { CodeScanner } from './CodeScanner';

interface ScanSheetProps {
  title: string;
  hint: string;
  kinds: CodeKind[];
  /** The way on without a camera. */
  footer: ReactNode;
  onCode: (code: string) => void;
  onClose: () => void;
}

/** The camera in a sheet, which closes at the first code that it wants. */
export function ScanSheet({ hint, kinds, onCode, ...sheet }: ScanSheetProps): ReactNode {
  function take(code: string): void {
    feelSuccess();
    sheet.onClose();
    onCode(code);
  }
  return (
    <Sheet {...sheet}>
      <View className="h-80 overflow-hidden rounded-lg">
        <CodeScanner kinds={kinds} hint={hint} onCode={take} />
      </View>
    </Sheet>
  );
}
