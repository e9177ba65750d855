import type { PageTexts } from './page-texts';

const privacy = `
# Privacy

Questo servizio è gestito da {{name}}, {{address}}, titolare del trattamento dei tuoi dati.
Scrivi a {{email}}.

Non ci sono pubblicità, tracciamento né cookie. I tuoi dati non vengono venduti.
Mappe, ricerca di indirizzi e percorsi a piedi arrivano da questo server.

## Che cosa conserviamo

**Il tuo account.** E-mail, nome da mostrare e codice pubblico, la data di iscrizione e l’ultimo
uso di ogni accesso. Password, codice di recupero e accessi sono conservati solo come hash.
Conserviamo anche un token per le notifiche, fin dove hai letto messaggi e movimenti, e se
l’account è bloccato.

**La tua dieta.** Le categorie e i servizi che scegli nelle Preferenze, come senza glutine, senza
lattosio o vegano. Una dieta può rivelare la tua salute o le tue convinzioni. La scelta è
facoltativa, serve solo a impostare le tue ricerche e puoi toglierla dalle Preferenze quando vuoi.
Non viene mostrata a nessun locale e a nessun altro utente.

**I tuoi punti.** I saldi e ogni assegnazione, invio e riscatto, con locale, ora, nota e l’altra
persona. I link con punti in regalo o assegnati, e le chiavi che evitano di contare due volte un
nuovo tentativo.

**Ciò che scrivi e salvi.** Recensioni, segnalazioni, correzioni suggerite, gli autori che hai
bloccato, i locali che segui o hai salvato e i messaggi che hai ricevuto.

**Se gestisci un locale.** Profilo, foto, prodotti, premi, risposte, messaggi, i nomi delle casse e
ciò che ognuna ha assegnato. Un referente, una partita IVA e un codice di verifica, che vediamo solo
tu e noi. Le foto sono conservate senza posizione né altri metadati.

**Contro gli abusi.** Dopo una password o un codice di recupero errati, un hash dell’e-mail e del
tuo indirizzo IP, per 30 minuti al massimo. Dopo un codice sconosciuto, l’identificativo del tuo
account, per lo stesso tempo. Per limitare le richieste il server conta anche gli indirizzi IP,
solo in memoria.

## Che cosa non conserviamo

La tua posizione e le tue ricerche servono a risponderti e non vengono conservate. Il registro del
server contiene il tipo di ogni richiesta e il suo esito, e nessun indirizzo IP, posizione, ricerca
o nome. La fotocamera legge i codici sul tuo telefono.

Il telefono conserva l’accesso, le impostazioni, le bozze e le risposte recenti, perché l’app
funzioni anche senza rete. Quando esci, i dati del tuo account vengono rimossi dal telefono. Se apri
un’altra app di mappe o chiami un locale, quell’app riceve il luogo o il numero.

## Chi vede che cosa

- Chiunque, anche senza account, vede le tue recensioni con il tuo nome e la pagina di un locale attivo.
- Chi ha fatto l’accesso e conosce il tuo codice pubblico vede il tuo nome.
- Il titolare di un locale e le sue casse vedono il tuo nome, il tuo codice quando lo usi, il tuo
  saldo e le assegnazioni e i riscatti in quel locale. Non vedono i tuoi invii agli amici.
- Un amico vede il tuo nome, i punti e la tua nota. Lo stesso vale per chi ha un link creato da te.
  Chi ti ha inviato punti con il codice conserva il tuo nome e il tuo codice tra i suoi amici.
- Noi possiamo leggere il database, e lo facciamo per approvare i locali, esaminare le segnalazioni
  e riparare i guasti.

## Perché e per quanto tempo

Usiamo questi dati per darti il servizio che hai chiesto e per proteggerlo dagli abusi. La dieta è
conservata solo con il tuo consenso, che dai salvandola e revochi togliendola.

I dati restano finché non [elimini l’account](/delete-account?lang=it); quella pagina dice che cosa
rimane dopo. Un accesso scade dopo 90 giorni senza uso.

## I tuoi diritti

Nell’app puoi cambiare nome e preferenze, eliminare le tue recensioni ed eliminare l’account.
[Scrivici](/contact?lang=it) per avere una copia dei tuoi dati, correggerli, limitarne l’uso od
opporti. Puoi anche presentare reclamo all’autorità del tuo paese; in Italia è il Garante per la
protezione dei dati personali.
`;

const terms = `
# Condizioni

Questo servizio è gestito da {{name}}, {{address}}. Usandolo accetti queste condizioni.

## Diete e allergie

Le indicazioni sulle diete sono dichiarate dal locale, prese da OpenStreetMap o segnalate dai
visitatori. Nessuno le ha certificate e possono essere errate o superate, come orari e percorsi.
**Se hai un’allergia o la celiachia, chiedi al personale prima di ordinare.**

## Il tuo account

Custodisci la password e il codice di recupero. Non inviamo e-mail, quindi è con il codice che puoi
rientrare. Puoi [eliminare l’account](/delete-account?lang=it) quando vuoi.

## Punti

I punti sono assegnati da un locale e valgono solo lì. Non sono denaro e non si possono convertire
in denaro. Il locale stabilisce i premi e risponde della loro consegna. Un invio a un amico è
definitivo. I punti sono in pausa mentre il locale è sospeso e si perdono se elimini l’account.

## Ciò che pubblichi

Recensisci solo i locali che hai visitato. Registra solo un locale che gestisci, tieni veritieri i
suoi dati e carica solo foto che puoi usare. Ciò che pubblichi resta tuo, e ci permetti di mostrarlo
in questo servizio.

Non tolleriamo contenuti illeciti, d’odio, minacciosi, sessuali o ingannevoli, né che rivelino dati
privati di altri. Nell’app puoi segnalare una recensione, una foto o un locale e bloccare l’autore
di una recensione. Possiamo rimuovere contenuti, sospendere un locale o bloccare un account che
viola queste condizioni. Se pensi che abbiamo sbagliato, [scrivici](/contact?lang=it).

## Il servizio

A volte può non essere disponibile, e può cambiare o cessare. Le modifiche a queste condizioni
compaiono in questa pagina. Nulla qui limita i diritti che la legge ti riconosce come consumatore.

I dati delle mappe sono © OpenStreetMap contributors, con licenza Open Database License.
`;

const contact = `
# Contatti

{{name}}\\
{{address}}\\
{{email}}

Scrivici per i tuoi dati, un account bloccato, un locale rivendicato da altri, o se hai perso
password e codice di recupero. Non inviare mai la tua password.

Per segnalare una recensione, una foto o un locale, usa Segnala nell’app. Per un premio o per punti
mancanti, chiedi prima al locale.
`;

const deleteAccount = `
# Elimina il tuo account

1. Accedi a Breakfast Bar Finder, dal telefono o [dal browser](/app/).
2. Apri **Account**, poi **Elimina account**.
3. Controlla i punti che perderesti e conferma con la password.

Ha effetto subito e non si può annullare. Se hai dimenticato la password, impostane una nuova con il
codice di recupero. Se non riesci ad accedere, scrivi a {{email}} dall’e-mail del tuo account.

## Che cosa viene eliminato

E-mail, nome, codice, password, preferenze e dieta, accessi, recensioni, risposte, locali seguiti o
salvati, blocchi, link aperti, casse e suggerimenti non ancora esaminati. Le note nei tuoi movimenti
e quelle inviate agli amici vengono cancellate. Perdi i tuoi punti, quindi inviali prima a un amico.

Un tuo locale mai approvato viene eliminato con le sue foto.

## Che cosa rimane

- Importi, locali e orari dei movimenti, sotto un identificativo che non porta a nessun account,
  perché i saldi dei locali e dei tuoi amici si basano su di essi.
- Le tue segnalazioni e i suggerimenti accettati, senza legame con te.
- Un locale già approvato. Viene sospeso e perde referente e partita IVA. Profilo, messaggi inviati,
  motivi delle assegnazioni e punti dei clienti restano per un nuovo titolare.
- Le copie di sicurezza precedenti, finché non vengono sostituite.
`;

export const ITALIAN: PageTexts = {
  languageName: 'Italiano',
  titles: {
    privacy: 'Privacy',
    terms: 'Condizioni',
    contact: 'Contatti',
    'delete-account': 'Elimina il tuo account',
  },
  notGiven: '(non indicato dal gestore)',
  pages: { privacy, terms, contact, 'delete-account': deleteAccount },
};
