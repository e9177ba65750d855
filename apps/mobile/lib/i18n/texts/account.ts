import { defineTexts } from '@/lib/i18n/define-texts';

export const account = defineTexts({
  "en": {
    "tagline": "Find the breakfast that fits you, earn points, and treat a friend.",
    "email": "E-mail",
    "password": "Password",
    "newPassword": "New password",
    "passwordHint": "At least {{min}} characters",
    "signIn": {
      "title": "Sign in",
      "forgot": "Forgot your password?",
      "create": "Create an account",
      "expired": "You were signed out. Sign in again."
    },
    "signUp": {
      "title": "Create an account",
      "intro": "Your e-mail is only for signing in. We send no mail, and nobody else sees it.",
      "submit": "Create account"
    },
    "recover": {
      "title": "Recover your account",
      "intro": "Enter the recovery code that you saved when you signed up. Lost it too? The service’s operator can issue a new one.",
      "code": "Recovery code",
      "wrong": "The e-mail or recovery code is wrong.",
      "submit": "Set new password"
    },
    "recoveryCode": {
      "title": "Your recovery code",
      "intro": "This code lets you back in if you forget your password. Keep it somewhere safe.",
      "once": "It is shown only this once.",
      "copy": "Copy code",
      "copied": "Code copied",
      "copyFailed": "Copying did not work. Select the code or write it down.",
      "kept": "I have saved it"
    },
    "name": {
      "title": "What should we call you?",
      "label": "Display name",
      "hint": "Shown on your reviews, at the counter and to friends you treat.",
      "change": "Change name"
    },
    "preferences": {
      "title": "Preferences",
      "intro": "Discover starts with venues that have everything you tick. Only you see these choices.",
      "submit": "Save and discover",
      "none": "Anything goes"
    },
    "changePassword": {
      "title": "Change password",
      "current": "Current password",
      "wrong": "This is not your current password.",
      "done": "Password changed. Your other devices are signed out."
    },
    "title": "Account",
    "since": "Member since {{date}}",
    "you": "You",
    "app": "App",
    "myReviews": "My reviews",
    "registerVenue": "Register your venue",
    "registerVenueHint": "Run a bar or a pastry shop? Put it on the map.",
    "mode": {
      "label": "Use the app as",
      "customer": "Customer",
      "merchant": "Merchant"
    },
    "language": {
      "label": "Language",
      "phone": "Automatic",
      "en": "English",
      "it": "Italiano"
    },
    "notifications": "Notifications",
    "notificationsHint": "Banners from venues you follow. The inbox fills either way.",
    "signOut": {
      "action": "Sign out",
      "title": "Sign out?",
      "message": "Everything saved on this phone is cleared. Your points stay in your account."
    },
    "deleteAccount": "Delete account",
    "credits": {
      "title": "Credits",
      "data": "Maps and places",
      "type": "Type and icons",
      "osm": "Streets, routes and listings: © OpenStreetMap contributors, under the Open Database License.",
      "geonames": "Cities, under Creative Commons Attribution 4.0.",
      "naturalEarth": "The world map, in the public domain.",
      "font": "A typeface under the SIL Open Font License 1.1.",
      "feather": "Icons by Cole Bemis, under the MIT licence."
    }
  },
  "it": {
    "tagline": "Trova la colazione che fa per te, raccogli punti e offrila a un amico.",
    "email": "E-mail",
    "password": "Password",
    "newPassword": "Nuova password",
    "passwordHint": "Almeno {{min}} caratteri",
    "signIn": {
      "title": "Accedi",
      "forgot": "Password dimenticata?",
      "create": "Crea un account",
      "expired": "La sessione è terminata. Accedi di nuovo."
    },
    "signUp": {
      "title": "Crea un account",
      "intro": "L’e-mail serve solo per accedere. Non inviamo posta e nessun altro la vede.",
      "submit": "Crea account"
    },
    "recover": {
      "title": "Recupera l’account",
      "intro": "Inserisci il codice di recupero salvato all’iscrizione. Hai perso anche quello? Il gestore del servizio può crearne uno nuovo.",
      "code": "Codice di recupero",
      "wrong": "L’e-mail o il codice di recupero non è corretto.",
      "submit": "Imposta la nuova password"
    },
    "recoveryCode": {
      "title": "Il tuo codice di recupero",
      "intro": "Con questo codice rientri se dimentichi la password. Conservalo in un posto sicuro.",
      "once": "Viene mostrato solo questa volta.",
      "copy": "Copia il codice",
      "copied": "Codice copiato",
      "copyFailed": "Copia non riuscita. Seleziona il codice o trascrivilo.",
      "kept": "L’ho salvato"
    },
    "name": {
      "title": "Come ti chiami?",
      "label": "Nome da mostrare",
      "hint": "Compare nelle tue recensioni, al banco e agli amici a cui offri.",
      "change": "Cambia nome"
    },
    "preferences": {
      "title": "Preferenze",
      "intro": "Scopri parte dai locali che hanno tutto ciò che selezioni. Solo tu vedi queste scelte.",
      "submit": "Salva e scopri",
      "none": "Va bene tutto"
    },
    "changePassword": {
      "title": "Cambia password",
      "current": "Password attuale",
      "wrong": "Questa non è la tua password attuale.",
      "done": "Password cambiata. Gli altri dispositivi sono stati disconnessi."
    },
    "title": "Account",
    "since": "Con noi dal {{date}}",
    "you": "Tu",
    "app": "App",
    "myReviews": "Le mie recensioni",
    "registerVenue": "Registra il tuo locale",
    "registerVenueHint": "Hai un bar o una pasticceria? Mettilo sulla mappa.",
    "mode": {
      "label": "Usa l’app come",
      "customer": "Cliente",
      "merchant": "Esercente"
    },
    "language": {
      "label": "Lingua",
      "phone": "Automatica",
      "en": "English",
      "it": "Italiano"
    },
    "notifications": "Notifiche",
    "notificationsHint": "Avvisi dai locali che segui. Le novità arrivano comunque.",
    "signOut": {
      "action": "Esci",
      "title": "Vuoi uscire?",
      "message": "Tutto ciò che è salvato su questo telefono viene cancellato. I punti restano nel tuo account."
    },
    "deleteAccount": "Elimina account",
    "credits": {
      "title": "Riconoscimenti",
      "data": "Mappe e luoghi",
      "type": "Caratteri e icone",
      "osm": "Strade, percorsi e schede: © OpenStreetMap contributors, con licenza Open Database License.",
      "geonames": "Città, con licenza Creative Commons Attribuzione 4.0.",
      "naturalEarth": "La mappa del mondo, di pubblico dominio.",
      "font": "Un carattere con licenza SIL Open Font License 1.1.",
      "feather": "Icone di Cole Bemis, con licenza MIT."
    }
  }
});
