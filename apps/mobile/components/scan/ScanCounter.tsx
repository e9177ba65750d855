import { CODE_LENGTHS, codeKind, type CodeKind } from '@breakfast/contract';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CodeEntry } from '@/components/points/CodeEntry';
import { UnconfirmedList } from '@/components/points/UnconfirmedCard';
import { Button } from '@/components/shared/Button';
import { useBottomClearance } from '@/components/shared/clearance';
import { useIsKeyboardUp } from '@/components/shared/keyboard';
import { Notice } from '@/components/shared/Notice';
import { codeIn } from '@/lib/code-links';
import { useIsOnline } from '@/lib/connectivity';
import { feelSuccess } from '@/lib/haptics';
import { openScreen } from '@/stores/navigation';
import { TOPICS } from '@/stores/point-writes';
import { useUnconfirmed } from '@/stores/unconfirmed';
import { AwardSheet } from './AwardSheet';
import { CodeScanner } from './CodeScanner';
import type { Counter, ScanResult } from './counter';
import { HandOverSheet } from './HandOverSheet';
import { LastResult } from './LastResult';
import { NewcomerSheet } from './NewcomerSheet';

const TILL_CODES: CodeKind[] = ['person', 'redemption', 'link'];

/** Stands where a code would, for the sheet of someone who has none. */
const NEWCOMER = 'newcomer';

/** The camera, the field for a code and the last result: the body of Scan, and of a till's screen. */
export function ScanCounter({ counter }: { counter: Counter }): ReactNode {
  const { t } = useTranslation();
  const clearance = useBottomClearance();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isKeyboardUp = useIsKeyboardUp();
  const [code, setCode] = useState<string | null>(null);
  const [typed, setTyped] = useState('');
  const [last, setLast] = useState<{ result: ScanResult; isEarlier: boolean } | null>(null);
  const isInDoubt = useUnconfirmed(TOPICS.till).length > 0;
  const { closedReason } = counter;

  function open(next: string): void {
    if (codeKind(next) === 'link') openScreen(`/link?code=${next}`);
    else setCode((current) => current ?? next);
  }

  // A slow answer can come when the next customer's sheet is already open.
  function finish(result: ScanResult): void {
    feelSuccess();
    setLast({ result, isEarlier: false });
    setCode((current) => (current === code ? null : current));
    setTyped((current) => (codeIn(current) === code ? '' : current));
  }

  function close(): void {
    setCode(null);
    setLast((current) => current && { ...current, isEarlier: true });
  }

  const CodeSheet = code && codeKind(code) === 'person' ? AwardSheet : HandOverSheet;
  const sheet = { counter, onDone: finish, onClose: close };
  return (
    <View className="flex-1 bg-inverse">
      <CodeScanner
        kinds={TILL_CODES}
        hint={t('points.scan.hint')}
        isPaused={code !== null}
        onCode={open}
      />
      <View className="max-h-[80%] overflow-hidden rounded-t-xl bg-page pt-1">
        {/* Only the notices scroll, so that the field stays in reach on a small phone. */}
        {(closedReason !== null || last !== null || isInDoubt) && (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
            <View className="gap-2 px-4 pt-3">
              {closedReason && <Notice kind="warning" message={closedReason} />}
              {last && <LastResult {...last} onAward={open} />}
              {!code && <UnconfirmedList topics={[TOPICS.till]} />}
            </View>
          </ScrollView>
        )}
        <View className="gap-2 px-4 pb-2 pt-3" style={{ marginBottom: clearance }}>
          <CodeEntry
            kinds={TILL_CODES}
            problem={t('points.scan.notACode', CODE_LENGTHS)}
            text={[typed, setTyped]}
            onCode={open}
          />
          {!closedReason && !isKeyboardUp && (
            <Button
              compact
              variant="tonal"
              icon="user-plus"
              label={t('points.newcomer.action')}
              disabled={!isOnline}
              onPress={() => open(NEWCOMER)}
            />
          )}
        </View>
      </View>
      {isFocused && code === NEWCOMER && <NewcomerSheet {...sheet} />}
      {isFocused && code && code !== NEWCOMER && <CodeSheet key={code} code={code} {...sheet} />}
    </View>
  );
}
