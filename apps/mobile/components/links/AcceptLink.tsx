import { LENGTHS } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, NewPasswordField } from '@/components/account/CredentialFields';
import { PublicPageLinks } from '@/components/account/PublicPageLinks';
import { OnceButton } from '@/components/points/OnceButton';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { TextField } from '@/components/shared/TextField';
import { dateText } from '@/lib/dates';
import { askToSignUp } from '@/stores/navigation';
import { TOPICS } from '@/stores/point-writes';
import { useSession } from '@/stores/session';
import { useUnconfirmed } from '@/stores/unconfirmed';
import { LinkFrame } from './LinkFrame';
import { LinkOffer, type OpenLink } from './LinkOffer';
import { OpenInApp } from './OpenInApp';
import { showAccepted, useAccept } from './use-accept';

interface AcceptLinkProps {
  code: string;
  link: OpenLink;
  /** The page for a link that has ended meanwhile. It waits until this person's own try is settled. */
  ended?: ReactNode;
}

export function AcceptLink({ code, link, ended }: AcceptLinkProps): ReactNode {
  const { t } = useTranslation();
  const { user, till } = useSession();
  const { form, missing } = useAccept(code, link);
  const isInDoubt = useUnconfirmed(TOPICS.accept(code)).length > 0;
  if (ended && !form.isPending && !isInDoubt) return ended;

  const isOwnVenue = link.kind === 'award' && link.venueId === user?.venueId;
  const obstacle =
    (till && t('points.link.onTill')) ||
    (isOwnVenue && t('points.link.ownVenue')) ||
    (link.paused && t('points.link.paused'));
  const take = (
    <OnceButton
      topic={TOPICS.accept(code)}
      write={form}
      label={t(missing === 'account' ? 'points.link.join' : 'points.link.take', {
        count: link.amount,
      })}
      onPress={form.submit}
      onConfirmed={showAccepted}
    />
  );
  return (
    <LinkFrame footer={!obstacle && take}>
      <LinkOffer link={link} />
      {obstacle && <Notice kind="warning" message={obstacle} />}
      {!obstacle && missing !== 'nothing' && (
        <Card className="gap-3">
          <TextField
            {...form.field('displayName')}
            label={t('account.name.label')}
            maxCharacters={LENGTHS.displayName.max}
            autoComplete="nickname"
            autoCapitalize="words"
            onSubmitEditing={missing === 'name' ? form.submit : () => form.focus('email')}
          />
          {missing === 'account' && (
            <>
              <EmailField {...form.field('email')} onSubmitEditing={() => form.focus('password')} />
              <NewPasswordField
                {...form.field('password')}
                label={t('account.password')}
                onSubmitEditing={form.submit}
              />
            </>
          )}
        </Card>
      )}
      {!obstacle && missing === 'account' && (
        <Button
          compact
          variant="tonal"
          label={t('points.link.haveAccount')}
          onPress={() => askToSignUp(undefined, 'sign-in')}
        />
      )}
      {!till && <OpenInApp href={`/link?code=${code}`} />}
      <AppText variant="caption" tone="muted" className="text-center">
        {missing === 'nothing' && `${t('points.link.goesTo', { name: user?.displayName })} `}
        {t('points.links.terms', { date: dateText(link.expiresAt) })}
        {missing === 'account' && ` ${t('account.signUp.agreement')}`}
      </AppText>
      {missing === 'account' && <PublicPageLinks />}
    </LinkFrame>
  );
}
