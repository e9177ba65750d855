// Does what a phone's networking does with an upload: it reads each part's file and sends real
// multipart. Import it before the app, which must see React Native's FormData.
import type { AxiosStatic } from 'axios';
import { files } from './files';

const PhoneFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
globalThis.FormData = PhoneFormData;

const axios: AxiosStatic = jest.requireActual('axios');
const sharp: typeof import('sharp').default = jest.requireActual('sharp');
const sendBytes = axios.getAdapter(axios.defaults.adapter);
const BOUNDARY = 'phone-boundary';

/** The stand-in resizer names each file for its size, and this is the picture in it. */
function jpegAt(uri: string) {
  const [, width, height] = /(\d+)x(\d+)\.jpeg$/.exec(uri)!.map(Number);
  if (!files.has(uri)) throw new Error(`${uri} was gone before it was sent`);
  const create = { width: width!, height: height!, channels: 3 as const, background: 'tan' };
  return sharp({ create }).jpeg().toBuffer();
}

axios.defaults.adapter = async (config) => {
  if (!(config.data instanceof PhoneFormData)) return sendBytes(config);
  const parts: { uri: string; headers: Record<string, string> }[] = config.data.getParts();
  const chunks: Buffer[] = [];
  for (const { uri, headers } of parts) {
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    chunks.push(
      Buffer.from(`--${BOUNDARY}\r\n${lines.join('')}\r\n`),
      await jpegAt(uri),
      Buffer.from('\r\n'),
    );
  }
  config.headers.setContentType(`multipart/form-data; boundary=${BOUNDARY}`);
  return sendBytes({
    ...config,
    data: Buffer.concat([...chunks, Buffer.from(`--${BOUNDARY}--\r\n`)]),
  });
};

/** The size of a picture that the server has stored, as "1600x1200". */
export async function storedSize(url: string) {
  const response = await standIn.fetch(standIn.url + url);
  const { width, height } = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
  return `${width}x${height}`;
}
