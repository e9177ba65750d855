// Printing and sharing are native, so this checks what the app hands to them.
import { screen, waitFor } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { backstage, openApp, press } from './support/app';
import { files } from './support/files';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./support/files'));

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    files.add('file:///cache/Print/1.pdf');
    return { uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 };
  });
});

test('the cards are shared as an A4 PDF in the chosen language, with the name as text', async () => {
  await openApp('/poster', await backstage.merchant({ name: '<b>Tè&Co' }));
  await press('4 table cards', 'radio');
  await press('Italiano', 'radio');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled());
  await press('Share');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/table-cards.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
  expect(files).toContain('file:///cache/table-cards.pdf');
  const { html, ...size } = jest.mocked(printToFileAsync).mock.lastCall![0]!;
  expect(size).toEqual({ width: 595, height: 842 });
  expect(html!.match(/>&#60;b&#62;Tè&#38;Co</g)).toHaveLength(4);
  expect(html).toContain('Raccogli punti da');
});

test('a failed print says so, and a closed print dialog does not', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' })
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await openApp('/poster', await backstage.merchant());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled());
  await press('Print');
  await screen.findByText(/could not be made/);
  await press('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(2));
  await screen.findByRole('button', { name: 'Print', busy: false });
  expect(screen.queryByText(/could not be made/)).toBeNull();
});
