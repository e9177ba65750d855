import { defineTexts } from '@/lib/i18n/define-texts';

export const venueFormEdits = defineTexts({
  en: {
    edit: {
      title: 'Edit venue',
      section: 'Section',
      place: 'Details',
      hours: 'Hours',
      offer: 'Breakfast',
      staysLive: {
        place: 'We check a new name, address or pin. Your venue stays live meanwhile.',
        offer: 'We check a new “100%” or “Gluten kept apart”. Your venue stays live meanwhile.',
      },
      discardInDoubt:
        'Your last save got no answer, so it may have gone through. Anything changed since is lost.',
      unsaved: 'Some changes to your venue are not saved yet.',
      finish: 'Go on editing',
    },
    elsewhere: {
      title: 'Changed on another device',
      message:
        'The form now has these changes, and all that you typed. Yours are not saved yet: check them and tap Save.',
      now: 'Saved there: {{value}}',
      yours: 'Typed here: {{value}}',
      take: 'Use the saved one',
      review: 'Check the form',
    },
    parts: {
      name: 'Name',
      place: 'Address and pin',
      phone: 'Phone',
      hours: 'Opening hours',
      description: 'Description',
      claim: 'Claimed bar',
      contactName: 'Contact name',
      businessNumber: 'Business number',
      yes: 'Yes',
      no: 'No',
      only: '100%',
    },
  },
  it: {
    edit: {
      title: 'Modifica il locale',
      section: 'Sezione',
      place: 'Dati',
      hours: 'Orari',
      offer: 'Colazione',
      staysLive: {
        place:
          'Controlliamo ogni cambio di nome, indirizzo o segnaposto. Intanto il locale resta attivo.',
        offer:
          'Controlliamo ogni nuovo «100%» o «Glutine separato». Intanto il locale resta attivo.',
      },
      discardInDoubt:
        'L’ultimo salvataggio non ha avuto risposta, quindi potrebbe essere riuscito. Le modifiche successive vanno perse.',
      unsaved: 'Alcune modifiche al locale non sono ancora salvate.',
      finish: 'Riprendi',
    },
    elsewhere: {
      title: 'Modificato da un altro dispositivo',
      message:
        'Ora il modulo ha queste modifiche e tutto ciò che hai scritto. Le tue non sono ancora salvate: controllale e tocca Salva.',
      now: 'Salvato lì: {{value}}',
      yours: 'Scritto qui: {{value}}',
      take: 'Usa quello salvato',
      review: 'Controlla il modulo',
    },
    parts: {
      name: 'Nome',
      place: 'Indirizzo e segnaposto',
      phone: 'Telefono',
      hours: 'Orari',
      description: 'Descrizione',
      claim: 'Bar rivendicato',
      contactName: 'Referente',
      businessNumber: 'Partita IVA',
      yes: 'Sì',
      no: 'No',
      only: '100%',
    },
  },
});
