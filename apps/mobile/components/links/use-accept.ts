import type { Movement } from '@breakfast/contract';
import { profileChangeSchema, signUpSchema } from '@breakfast/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { arrivalText } from '@/components/points/arrival';
import { changeProfile, createAccount, openSession } from '@/lib/api/accounts';
import { useForm, type Form } from '@/lib/form';
import { feelSuccess } from '@/lib/haptics';
import { returnTo } from '@/stores/navigation';
import { acceptLink } from '@/stores/point-writes';
import { startSession, updateUser, useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import type { OpenLink } from './LinkOffer';

const joinSchema = signUpSchema.extend({ displayName: profileChangeSchema.shape.displayName });
const nameSchema = joinSchema.pick({ displayName: true });
const nothingSchema = joinSchema.pick({});

interface JoinValues {
  displayName: string;
  email: string;
  password: string;
}

type JoinInput = Partial<z.output<typeof joinSchema>>;

/** What still stands between the person and the points. */
type Missing = 'account' | 'name' | 'nothing';

export function showAccepted({ transaction }: Movement): void {
  feelSuccess();
  returnTo(`/wallet?venueId=${transaction.venueId}`);
  showToast({ message: arrivalText(transaction) ?? '', icon: 'plus-circle' });
}

/** One tap signs up, sets the name and takes the points. A second try goes on where the first stopped. */
export function useAccept(
  code: string,
  link: OpenLink,
): { form: Form<JoinValues>; missing: Missing } {
  const { t } = useTranslation();
  const now = useSession(({ user }): Missing => {
    if (!user) return 'account';
    return user.displayName === null ? 'name' : 'nothing';
  });
  const [atTap, setAtTap] = useState(now);

  async function finish({ displayName }: JoinInput): Promise<Movement> {
    if (useSession.getState().user?.displayName === null) {
      updateUser(await changeProfile({ displayName }));
    }
    return acceptLink(code, link);
  }

  async function enter(
    open: typeof openSession,
    { email = '', password = '', ...name }: JoinInput,
  ): Promise<Movement> {
    await startSession({ ...(await open({ email, password })), defersWelcome: true });
    return finish(name);
  }

  const form = useForm({
    schema: { account: joinSchema, name: nameSchema, nothing: nothingSchema }[now],
    initial: { displayName: '', email: '', password: '' },
    send: (input) => {
      setAtTap(now);
      return now === 'account' ? enter(createAccount, input) : finish(input);
    },
    afterLostAnswer: { email_taken: (input) => enter(openSession, input) },
    refusalFields: { email_taken: 'email' },
    refusalTexts: {
      email_taken: t('points.link.emailTaken'),
      self_transfer: t('points.link.own'),
      not_enough_points: t('points.link.spent'),
      daily_award_limit: t('points.link.dailyLimit'),
      venue_not_active: t('points.link.paused'),
      code_expired: t('points.links.noLongerOpen'),
    },
    onSuccess: showAccepted,
  });
  return { form, missing: form.isPending ? atTap : now };
}
