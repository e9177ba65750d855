/** Safari reads the address some time after the click. */
const KEPT_MS = 60_000;

export async function saveCsv(name: string, csv: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}
