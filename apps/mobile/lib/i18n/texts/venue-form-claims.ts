import { defineTexts } from '@/lib/i18n/define-texts';

export const venueFormClaims = defineTexts({
  en: {
    find: {
      intro: 'Type its name. If it is on our map already, we fill in the rest.',
      results: 'Bars on the map',
      none: 'Not on our map yet. Go on and add it.',
      failed: 'We cannot search the map now. You can go on without it.',
      credit: 'Not among these? Go on and add it. Data © OpenStreetMap contributors.',
      filled: 'Filled in from the map. Please check it.',
    },
    claim: {
      title: 'You are claiming {{bar}}',
      unnamed: 'You are claiming a bar from the map',
      message: 'Once approved, your page replaces that listing.',
      accept: 'This is my bar',
      movePin: 'Use its address and pin',
      keep: 'It is the same bar',
      undo: 'Not my bar',
      add: 'Find my bar on the map',
      change: 'Choose another bar',
      search: 'Name on the map',
      map: 'Where {{name}} is',
      registered: 'Already registered',
      from: {
        you: '{{distance}} from you',
        pin: '{{distance}} from your pin',
        town: '{{distance}} from the centre of {{town}}',
      },
      doubt: {
        title: 'Is it still the same bar?',
        name: 'The map calls it {{name}}.',
        pin: 'Your pin is {{distance}} from {{name}}.',
        answer: 'Say whether it is the same bar',
      },
      offer: {
        title_one: 'Is this your bar?',
        title_other: 'Is one of these your bar?',
        message: 'It is on our map, beside your pin. Claim it, or customers will find it twice.',
      },
      taken: {
        title: '{{name}} is already registered',
        message: 'Ask whoever runs it with you. If nobody should have, tell us and we will check.',
        report: 'Report: this bar is mine',
      },
    },
    namesake: {
      title: '{{name}} is already registered nearby',
      message:
        'It is at {{address}}. If that is your bar, ask whoever registered it instead of adding it twice.',
    },
  },
  it: {
    find: {
      intro: 'Scrivi il nome. Se è già sulla nostra mappa, compiliamo noi il resto.',
      results: 'Bar sulla mappa',
      none: 'Non è ancora sulla nostra mappa. Vai avanti e aggiungilo.',
      failed: 'Ora non riusciamo a cercare sulla mappa. Puoi andare avanti lo stesso.',
      credit: 'Non è tra questi? Vai avanti e aggiungilo. Dati © OpenStreetMap contributors.',
      filled: 'Compilato dalla mappa. Controlla i dati.',
    },
    claim: {
      title: 'Stai rivendicando {{bar}}',
      unnamed: 'Stai rivendicando un bar della mappa',
      message: 'Dopo l’approvazione, la tua pagina sostituirà quella scheda.',
      accept: 'È il mio bar',
      movePin: 'Usa il suo indirizzo e segnaposto',
      keep: 'È lo stesso bar',
      undo: 'Non è il mio bar',
      add: 'Trova il mio bar sulla mappa',
      change: 'Scegli un altro bar',
      search: 'Nome sulla mappa',
      map: 'Dove si trova {{name}}',
      registered: 'Già registrato',
      from: {
        you: 'A {{distance}} da te',
        pin: 'A {{distance}} dal tuo segnaposto',
        town: 'A {{distance}} dal centro di {{town}}',
      },
      doubt: {
        title: 'È ancora lo stesso bar?',
        name: 'Sulla mappa si chiama {{name}}.',
        pin: 'Il tuo segnaposto è a {{distance}} da {{name}}.',
        answer: 'Indica se è lo stesso bar',
      },
      offer: {
        title_one: 'È questo il tuo bar?',
        title_other: 'Il tuo bar è tra questi?',
        message:
          'È sulla nostra mappa, accanto al segnaposto. Rivendicalo, o i clienti lo troveranno due volte.',
      },
      taken: {
        title: '{{name}} è già registrato',
        message:
          'Chiedi a chi lo gestisce con te. Se non doveva farlo nessuno, diccelo e controlleremo.',
        report: 'Segnala: questo bar è mio',
      },
    },
    namesake: {
      title: '{{name}} è già registrato qui vicino',
      message:
        'Si trova in {{address}}. Se è il tuo bar, chiedi a chi lo ha registrato invece di aggiungerlo due volte.',
    },
  },
});
