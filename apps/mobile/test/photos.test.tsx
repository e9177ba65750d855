// The picker and the decoder are native, and stand-ins here. The upload goes to the real route.
import { storedSize } from './support/uploads';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Venue } from '@breakfast/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { useProductDrafts } from '@/stores/product-draft';
import { clearSavedStores, clearStoresInMemory } from '@/stores/saved-store';
import { backstage, fillIn, openApp, press, type Merchant, type Person } from './support/app';
import { files, origins } from './support/files';
import {
  holdRequests,
  interceptNext,
  loseNextReply,
  requestsTo,
  stopNextRequest,
} from './support/network';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => jest.requireActual('./support/files'));

const SIZES: Record<string, { width: number; height: number }> = {
  'file:///cake.heic': { width: 3024, height: 4032 },
  'file:///counter.jpg': { width: 8064, height: 6048 },
  'file:///small.png': { width: 640, height: 480 },
};

let bitmapsHeld = 0;

beforeEach(() => {
  files.clear();
  jest.mocked(Picker.launchImageLibraryAsync).mockReset();
  jest.mocked(ImageManipulator.manipulate).mockImplementation((uri) => {
    const origin = (origins.get(uri as string) ?? (uri as string)).replace(/#.*/, '');
    let size = files.has(uri as string) ? SIZES[origin] : undefined;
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
          async saveAsync({ format }: { format: string }) {
            files.add(`${name}.${format}`);
            return { uri: `${name}.${format}` };
          },
        };
      },
    };
    return context as never;
  });
});

function picked(...uris: string[]) {
  uris.forEach((uri) => files.add(uri));
  return { canceled: false as const, assets: uris.map((uri) => ({ uri, width: 0, height: 0 })) };
}

async function choose(...uris: string[]) {
  jest.mocked(Picker.launchImageLibraryAsync).mockResolvedValue(picked(...uris));
  await press('Gallery');
}

/** Loses all that was in memory, and keeps the files. */
async function restart(path: string, owner: Person) {
  await screen.unmountAsync();
  clearStoresInMemory();
  await clearSavedStores();
  await openApp(path, owner);
}

const keysSent = () => requestsTo('/photos').map(({ headers }) => headers['Idempotency-Key']);

const venueOf = (owner: Merchant): Promise<Venue> => owner.get(`/venues/${owner.venueId}`);

const sizesAt = async (owner: Merchant) =>
  Promise.all((await venueOf(owner)).photos.map(({ url }) => storedSize(url)));

const seesPhotos = (count: number) =>
  screen.findByRole('button', { name: `Photo ${count} of ${count}` });

test('HEIC and large photos go out as JPEGs of at most 1,600 px, in the chosen order', async () => {
  const owner = await backstage.merchant();
  await openApp('/photos', owner);
  await choose(...Object.keys(SIZES));
  await seesPhotos(3);
  const sizes = ['1200x1600', '1600x1200', '640x480'];
  expect(requestsTo('/photos').flatMap(({ data }) => data.getParts())).toMatchObject(
    sizes.map((size) => ({
      uri: `file:///cache/${size}.jpeg`,
      fieldName: 'photo',
      headers: { 'content-type': 'image/jpeg' },
    })),
  );
  expect(await sizesAt(owner)).toEqual(sizes);
  await waitFor(() => expect([...files]).toEqual([]));
  expect(bitmapsHeld).toBe(0);
  expect(Picker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

test('an upload shows its progress, and after a failure goes again under the same key', async () => {
  let fail = () => {};
  interceptNext('/photos', (_send, { onUploadProgress }) => {
    onUploadProgress!({ progress: 0.4 } as never);
    return new Promise((_, reject) => (fail = () => reject(new AxiosError('Network Error'))));
  });
  const owner = await backstage.merchant();
  await openApp('/photos', owner);
  await choose('file:///small.png');
  await screen.findByRole('progressbar', { value: { now: 40 } });
  fail();
  await press('Try again');
  await seesPhotos(1);
  expect(await sizesAt(owner)).toEqual(['640x480']);
  const [first, second] = keysSent();
  expect([first, second]).toEqual([expect.any(String), first]);
});

test('a retry does not bring back a photo that was deleted after its answer was lost', async () => {
  const owner = await backstage.merchant();
  loseNextReply('/photos');
  await openApp('/photos', owner);
  await choose('file:///small.png');
  await screen.findByRole('button', { name: 'Try again' });
  const [photo] = (await venueOf(owner)).photos;
  await owner.delete(`/venues/${owner.venueId}/photos/${photo!.id}`);
  interceptNext(`/venues/${owner.venueId}`, () => new Promise(() => {}));
  await press('Try again');
  await screen.findByText('No photos yet');
  expect(await sizesAt(owner)).toEqual([]);
});

test('failed photos outlast a restart, and go on a tap in their order under the same keys', async () => {
  const owner = await backstage.merchant();
  loseNextReply('/photos');
  stopNextRequest('/photos');
  await openApp('/photos', owner);
  await choose('file:///cake.heic', 'file:///small.png');
  await screen.findByRole('button', { name: 'Send them all again' });
  const keys = keysSent();

  await restart('/my-venue', owner);
  expect(await screen.findAllByText(/when the app closed/)).toHaveLength(2);
  expect(keysSent()).toHaveLength(2);
  await press('Send them all again');
  await waitFor(() => expect([keysSent(), ...files]).toEqual([[...keys, ...keys]]));
  expect(await sizesAt(owner)).toEqual(['1200x1600', '640x480']);
});

test('another owner never sees them, and signing out warns and then deletes them', async () => {
  const owner = await backstage.merchant();
  stopNextRequest('/photos');
  await openApp('/photos', owner);
  await choose('file:///small.png');
  await screen.findByRole('button', { name: 'Try again' });

  await restart('/photos', await backstage.merchant());
  await screen.findByText('No photos yet');

  await restart('/account', owner);
  await press(/Sign out/);
  await screen.findByText(/^Some photos of your venue are not sent yet/);
  fireEvent.press(screen.getAllByRole('button', { name: /Sign out/ }).at(-1)!);
  await waitFor(() => expect([...files]).toEqual([]));
});

test('a photo taken while Android ended the app is offered at the next start', async () => {
  jest.mocked(Picker.getPendingResultAsync).mockResolvedValueOnce(picked('file:///counter.jpg'));
  const owner = await backstage.merchant();
  await openApp('/my-venue', owner);
  await screen.findByText(/when the app closed/);
  await press('Try again');
  await screen.findByText('1 of 20');
  expect(await sizesAt(owner)).toEqual(['1600x1200']);
});

test('a double tap opens one picker', async () => {
  jest.mocked(Picker.launchImageLibraryAsync).mockReturnValue(new Promise(() => {}));
  await openApp('/photos', await backstage.merchant());
  await press('Gallery');
  await press('Gallery');
  expect(Picker.launchImageLibraryAsync).toHaveBeenCalledTimes(1);
});

test('a file that cannot be read says so, and the others still go', async () => {
  await openApp('/photos', await backstage.merchant());
  await choose('file:///broken.jpg', 'file:///small.png');
  await screen.findByText(/This file cannot be read here/);
  await seesPhotos(1);
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('no more than 20 are sent, even from a picker that ignores the limit', async () => {
  await openApp('/photos', await backstage.merchant());
  const uris = Array.from({ length: 22 }, (_, at) => `file:///small.png#${at}`);
  await choose(...uris);
  await screen.findByText('2 photos were left out: a venue can have 20.');
  await seesPhotos(20);
  expect(keysSent()).toHaveLength(20);
});

test('a denied camera offers the settings, and works once allowed', async () => {
  const code =
    Platform.OS === 'ios' ? 'ERR_MISSING_CAMERA_PERMISSION' : 'ERR_USER_REJECTED_PERMISSIONS';
  jest
    .mocked(Picker.launchCameraAsync)
    .mockRejectedValueOnce({ code })
    .mockResolvedValue(picked('file:///counter.jpg'));
  await openApp('/photos', await backstage.merchant());
  await press('Camera');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Camera');
  await seesPhotos(1);
});

test('a product whose photo fails is not added twice', async () => {
  stopNextRequest('/photo');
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
  await waitFor(() => expect([...files]).toEqual([]));
  const { products } = await venueOf(owner);
  expect(products).toHaveLength(1);
  expect(await storedSize(products[0]!.photoUrl!)).toBe('1200x1600');
});

/** Leaves the form open on "Strudel", while the server holds "Strudl". */
async function renameAfterLostAnswer() {
  const owner = await backstage.merchant();
  loseNextReply('/products');
  await openApp('/products', owner);
  await press('Add a product');
  await fillIn('Name', 'Strudl');
  await press('Save');
  await screen.findByText(t('common.noAnswer'));
  await fillIn('Name', 'Strudel');
  return owner;
}

test('a product whose answer is lost is not added twice, even when it is edited meanwhile', async () => {
  const owner = await renameAfterLostAnswer();
  await press('Save');
  await screen.findByRole('button', { name: /Strudel/ });
  expect((await owner.get(`/venues/${owner.venueId}`)).products).toHaveLength(1);
});

test('a product outlasts the app ending behind the camera, gets the photo and is added once', async () => {
  const owner = await renameAfterLostAnswer();
  jest.mocked(Picker.launchCameraAsync).mockReturnValueOnce(new Promise(() => {}));
  await press('Camera');
  await waitFor(() => expect(useProductDrafts.getState().draft?.isPicking).toBe(true));

  const onDisk = await AsyncStorage.getItem('breakfast.account.product-draft');
  await screen.unmountAsync();
  useProductDrafts.setState(JSON.parse(onDisk!).state);
  jest.mocked(Picker.getPendingResultAsync).mockResolvedValueOnce(picked('file:///counter.jpg'));
  await openApp('/my-venue', owner);
  await press('Finish it');
  await screen.findByText('Remove photo');
  await press('Save');
  await screen.findByRole('button', { name: /Strudel/ });
  await waitFor(() => expect([...files]).toEqual([]));
  expect(await venueOf(owner)).toMatchObject({
    products: [{ name: 'Strudel', photoUrl: expect.any(String) }],
    photos: [],
  });
});

test('the Venue tab shows a photo on its way, and counts it though the venue cannot be loaded again', async () => {
  const owner = await backstage.merchant();
  await openApp('/my-venue', owner);
  await press(/^Add photos/);
  const arrive = holdRequests('/photos');
  await choose('file:///small.png');
  await press('Back');
  await screen.findByText('0 of 20');
  await screen.findByText('Sending 1 photo');

  interceptNext(`/venues/${owner.venueId}`, () => new Promise(() => {}));
  arrive();
  await screen.findByText('1 of 20');
  expect(screen.queryByText('Sending 1 photo')).toBeNull();
});
