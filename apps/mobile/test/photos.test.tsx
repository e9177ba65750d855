// The picker, the decoder and the upload are native, so this checks what the app asks of them.
import { screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { Linking } from 'react-native';
import { ApiError } from '@/lib/api/api-error';
import { addVenuePhoto, setProductPhoto } from '@/lib/api/registration';
import { backstage, fillIn, openApp, press } from './support/app';
import { interceptNext } from './support/network';

const mockDeleted: string[] = [];

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ uri, exists: true, delete: () => mockDeleted.push(uri) })),
}));
jest.mock('@/lib/api/registration', () => ({
  ...jest.requireActual('@/lib/api/registration'),
  addVenuePhoto: jest.fn(),
  setProductPhoto: jest.fn(),
}));
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

const SIZES: Record<string, { width: number; height: number }> = {
  'file:///cake.heic': { width: 3024, height: 4032 },
  'file:///counter.jpg': { width: 8064, height: 6048 },
  'file:///small.png': { width: 640, height: 480 },
};

const upload = jest.mocked(addVenuePhoto);
let bitmapsHeld = 0;

beforeEach(() => {
  upload.mockReset().mockImplementation(async (_, { idempotencyKey: id = '' }) => ({
    id,
    url: `/photos/${id}`,
    thumbUrl: `/photos/${id}`,
  }));
  mockDeleted.length = 0;
  jest.mocked(ImageManipulator.manipulate).mockImplementation((uri) => {
    let size = SIZES[uri as string];
    const context = {
      release() {},
      resize: (to: typeof size) => ((size = to), context),
      async renderAsync() {
        if (!size) throw new Error('Could not load the image');
        const name = `file:///cache/${size.width}x${size.height}`;
        bitmapsHeld++;
        return {
          ...size,
          release: () => bitmapsHeld--,
          saveAsync: async ({ format }: { format: string }) => ({ uri: `${name}.${format}` }),
        };
      },
    };
    return context as never;
  });
});

async function choose(...uris: string[]) {
  const assets = uris.map((uri) => ({ uri, width: 0, height: 0 }));
  jest.mocked(Picker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  await press('Gallery');
}

const partsSent = () =>
  upload.mock.calls.flatMap(([, { body }]) => (body as { getParts(): object[] }).getParts());

test('HEIC and large photos go out as JPEGs of at most 1,600 px, in the chosen order', async () => {
  await openApp('/photos', await backstage.merchant());
  await choose(...Object.keys(SIZES));
  await waitFor(() => expect(mockDeleted).toHaveLength(3));
  const files = ['1200x1600', '1600x1200', '640x480'].map((size) => `file:///cache/${size}.jpeg`);
  expect(partsSent()).toMatchObject(
    files.map((uri) => ({ uri, fieldName: 'photo', headers: { 'content-type': 'image/jpeg' } })),
  );
  expect([mockDeleted, bitmapsHeld]).toEqual([files, 0]);
});

test('an upload shows its progress, and after a failure goes again under the same key', async () => {
  let fail = () => {};
  upload.mockImplementationOnce((_, { onProgress }) => {
    onProgress!(0.4);
    return new Promise((_, reject) => (fail = () => reject(new ApiError('no_answer'))));
  });
  await openApp('/photos', await backstage.merchant());
  await choose('file:///small.png');
  await screen.findByRole('progressbar', { value: { now: 40 } });
  fail();
  await press('Try again');
  await screen.findByText('No photos yet');
  const [first, second] = upload.mock.calls.map(([, { idempotencyKey }]) => idempotencyKey);
  expect([first, second]).toEqual([expect.any(String), first]);
});

test('a file that cannot be read says so, and the others still go', async () => {
  await openApp('/photos', await backstage.merchant());
  await choose('file:///broken.jpg', 'file:///small.png');
  await screen.findByText(/This file cannot be read here/);
  await waitFor(() => expect(upload).toHaveBeenCalledTimes(1));
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('no more than 20 are sent, even from a picker that ignores the limit', async () => {
  await openApp('/photos', await backstage.merchant());
  await choose(...Array(22).fill('file:///small.png'));
  await screen.findByText('2 photos were left out: a venue can have 20.');
  await screen.findByText('No photos yet');
  expect(upload).toHaveBeenCalledTimes(20);
});

test('a denied camera offers the settings, and works once allowed', async () => {
  const ask = jest.mocked(Picker.requestCameraPermissionsAsync);
  ask
    .mockResolvedValueOnce({ granted: false } as never)
    .mockResolvedValue({ granted: true } as never);
  const assets = [{ uri: 'file:///counter.jpg', width: 0, height: 0 }];
  jest.mocked(Picker.launchCameraAsync).mockResolvedValue({ canceled: false, assets });
  await openApp('/photos', await backstage.merchant());
  await press('Camera');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Camera');
  await waitFor(() => expect(upload).toHaveBeenCalledTimes(1));
});

test('a product whose photo fails is not added twice', async () => {
  jest.mocked(setProductPhoto).mockRejectedValueOnce(new ApiError('no_answer'));
  const owner = await backstage.merchant();
  await openApp('/products', owner);
  await press('Add a product');
  await fillIn('Name', 'Strudel');
  await choose('file:///cake.heic');
  await screen.findByText('Remove photo');
  await press('Save');
  await screen.findByText(/The product is saved, but its photo is not/);
  await fillIn('Name', 'Apple strudel');
  await press('Save');
  await screen.findByRole('button', { name: /Apple strudel/ });
  expect((await owner.get(`/venues/${owner.venueId}`)).products).toHaveLength(1);
  await waitFor(() => expect(setProductPhoto).toHaveBeenCalledTimes(2));
});

test('the Venue tab shows a photo on its way, and counts it though the venue cannot be loaded again', async () => {
  const owner = await backstage.merchant();
  await openApp('/my-venue', owner);
  await press(/^Add photos/);
  let arrive = () => {};
  const photo = { id: 'a', url: '/photos/a', thumbUrl: '/photos/a' };
  upload.mockReturnValueOnce(new Promise((resolve) => (arrive = () => resolve(photo))));
  await choose('file:///small.png');
  await press('Back');
  await screen.findByText('0 of 20');
  await screen.findByText('Sending 1 photo');

  interceptNext(`/venues/${owner.venueId}`, () => new Promise(() => {}));
  arrive();
  await screen.findByText('1 of 20');
  expect(screen.queryByText('Sending 1 photo')).toBeNull();
});
