import { defineTexts } from '@/lib/i18n/define-texts';

export const map = defineTexts({
  en: {
    credit: '© OpenStreetMap contributors',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    noDetail: 'The map has no street detail here',
    draggablePin: 'Pin to drag',
    notLoaded: 'The map did not load. Check your connection.',
    cannotDraw: 'This device cannot draw the map. In a browser, it needs WebGL.',
  },
  it: {
    credit: '© contributori di OpenStreetMap',
    zoomIn: 'Ingrandisci',
    zoomOut: 'Riduci',
    noDetail: 'Qui la mappa non mostra le strade',
    draggablePin: 'Segnaposto da trascinare',
    notLoaded: 'La mappa non si è caricata. Controlla la connessione.',
    cannotDraw: 'Questo dispositivo non può disegnare la mappa. In un browser serve WebGL.',
  },
});
