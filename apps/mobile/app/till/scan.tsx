import { codeKind } from '@breakfast/contract';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ActivityButton } from '@/components/activity/ActivityButton';
import { UnconfirmedList } from '@/components/points/UnconfirmedCard';
import { AwardSheet } from '@/components/scan/AwardSheet';
import { CodeScanner } from '@/components/scan/CodeScanner';
import { HandOverSheet } from '@/components/scan/HandOverSheet';
import type { Served } from '@/components/scan/served';
import { ServedNotice } from '@/components/scan/ServedNotice';
import { TILL_CODES, TypedCode } from '@/components/scan/TypedCode';
import { useBottomClearance } from '@/components/shared/clearance';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { venueRead } from '@/lib/api/venues';
import { feelSuccess } from '@/lib/haptics';
import { useRead } from '@/lib/read';
import { codeIn } from '@/lib/treat-link';
import { TOPICS } from '@/stores/point-writes';
import { useUser } from '@/stores/session';
import { useUnconfirmed } from '@/stores/unconfirmed';

export function ScanPage(): ReactNode {
  const { t } = useTranslation();
  const clearance = useBottomClearance();
  const isFocused = useIsFocused();
  const venueId = useUser().venueId ?? '';
  const status = useRead(venueRead(venueId)).data?.status ?? 'approved';
  const [code, setCode] = useState<string | null>(null);
  const [typed, setTyped] = useState('');
  const [served, setServed] = useState<(Served & { code: string | null }) | null>(null);
  const isInDoubt = useUnconfirmed(TOPICS.till).length > 0;
  const hasNotices = status !== 'approved' || served !== null || isInDoubt;
  const open = (next: string): void => setCode((current) => current ?? next);
  const TillSheet = code && codeKind(code) === 'person' ? AwardSheet : HandOverSheet;

  // A slow answer can come when the next customer's sheet is already open.
  function finish(result: Served): void {
    feelSuccess();
    setServed({ ...result, code });
    setCode((current) => (current === code ? null : current));
    setTyped((current) => (codeIn(current) === code ? '' : current));
  }

  // The last customer's success must not pass for this one's.
  function close(): void {
    setCode(null);
    setServed((last) => (last?.code === code ? last : null));
  }

  return (
    <Page title={t('points.scan.title')} scroll={false} actions={<ActivityButton />}>
      <View className="flex-1 bg-inverse">
        <CodeScanner
          kinds={TILL_CODES}
          hint={t('points.scan.hint')}
          isPaused={code !== null}
          onCode={open}
        />
        <View className="max-h-[73%] overflow-hidden rounded-t-xl bg-page pt-1">
          {/* Only the notices scroll, so that the field stays in reach on a small phone. */}
          {hasNotices && (
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
              <View className="gap-2 px-4 pt-3">
                {status !== 'approved' && (
                  <Notice kind="warning" message={t(`points.scan.${status}`)} />
                )}
                {served && <ServedNotice served={served} />}
                {!code && <UnconfirmedList topics={[TOPICS.till]} />}
              </View>
            </ScrollView>
          )}
          <View className="px-4 pb-2 pt-3" style={{ marginBottom: clearance }}>
            <TypedCode value={typed} onChange={setTyped} onCode={open} />
          </View>
        </View>
      </View>
      {code && isFocused && (
        <TillSheet key={code} code={code} venueId={venueId} onServed={finish} onClose={close} />
      )}
    </Page>
  );
}
