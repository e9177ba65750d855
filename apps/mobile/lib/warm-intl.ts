// A browser's first use of Intl reads its table of locales, which takes a slow phone 100 ms.
// The table is shared with workers, so one reads it while the main thread runs the app's script.
const SCRIPT = 'new Intl.NumberFormat(); new Intl.DateTimeFormat(); close();';

new Worker(URL.createObjectURL(new Blob([SCRIPT], { type: 'text/javascript' })));
