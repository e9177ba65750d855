import { defineTexts } from '@/lib/i18n/define-texts';
import { rewardTexts } from './points/rewards';
import { tillTexts } from './points/till';
import { walletTexts } from './points/wallet';

export const points = defineTexts({
  en: {
    ...walletTexts.en,
    ...rewardTexts.en,
    ...tillTexts.en,
    amount: 'Points',
    unit_one: 'point',
    unit_other: 'points',
    pointsTo_one: '{{count}} point to {{name}}',
    pointsTo_other: '{{count}} points to {{name}}',
    undo: 'Undo',
    aFriend: 'a friend',
    reckoning: { held: 'You have', left: 'You keep', reward: 'Reward', treat: 'Your treat' },
    arrival: {
      award_one: '+{{count}} point at {{venue}}',
      award_other: '+{{count}} points at {{venue}}',
      award_undo_one: '{{venue}} took back {{count}} point',
      award_undo_other: '{{venue}} took back {{count}} points',
      refund_one: '{{count}} point refunded at {{venue}}',
      refund_other: '{{count}} points refunded at {{venue}}',
      transfer_in_one: '+{{count}} point at {{venue}} from {{name}}',
      transfer_in_other: '+{{count}} points at {{venue}} from {{name}}',
    },
    unconfirmed: {
      title: 'Not confirmed yet',
      message: 'No answer came back. Trying again is safe: it counts only once.',
      confirmed: 'Confirmed: {{summary}}',
      dismiss: 'Dismiss',
      dismissTitle: 'Dismiss without knowing?',
      dismissMessage: 'It may have gone through. If you enter it again, it may count twice.',
      dismissConfirm: 'Dismiss anyway',
      signOut:
        'Something you sent is not confirmed yet. After signing out you can no longer try it again safely.',
    },
  },
  it: {
    ...walletTexts.it,
    ...rewardTexts.it,
    ...tillTexts.it,
    amount: 'Punti',
    unit_one: 'punto',
    unit_other: 'punti',
    pointsTo_one: '{{count}} punto a {{name}}',
    pointsTo_other: '{{count}} punti a {{name}}',
    undo: 'Annulla',
    aFriend: 'un amico',
    reckoning: { held: 'Hai', left: 'Ti restano', reward: 'Premio', treat: 'Offri' },
    arrival: {
      award_one: '+{{count}} punto da {{venue}}',
      award_other: '+{{count}} punti da {{venue}}',
      award_undo_one: '{{venue}} ha annullato {{count}} punto',
      award_undo_other: '{{venue}} ha annullato {{count}} punti',
      refund_one: '{{count}} punto restituito da {{venue}}',
      refund_other: '{{count}} punti restituiti da {{venue}}',
      transfer_in_one: '+{{count}} punto per {{venue}} da {{name}}',
      transfer_in_other: '+{{count}} punti per {{venue}} da {{name}}',
    },
    unconfirmed: {
      title: 'Non ancora confermato',
      message: 'Non è arrivata risposta. Puoi riprovare: conta una volta sola.',
      confirmed: 'Confermato: {{summary}}',
      dismiss: 'Ignora',
      dismissTitle: 'Ignorare senza saperlo?',
      dismissMessage:
        'Potrebbe essere andato a buon fine. Se lo inserisci di nuovo, potrebbe contare due volte.',
      dismissConfirm: 'Ignora comunque',
      signOut:
        'Un tuo invio non è ancora confermato. Se esci non potrai più riprovare senza rischi.',
    },
  },
});
