import { CameraFeed } from './CameraFeed';

/** A phone has the camera in its bundle, and decodes QR codes itself. */
export async function loadCamera(): Promise<{ CameraFeed: typeof CameraFeed }> {
  return { CameraFeed };
}
