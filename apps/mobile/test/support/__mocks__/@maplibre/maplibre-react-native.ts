// Jest finds this by its name. The library's own JavaScript runs, over stubs of its native modules.
import { Image, NativeModules } from 'react-native';

const subscription = () => ({ remove() {} });

Object.assign(NativeModules, {
  MLRNCameraModule: { setStop: jest.fn(async () => {}) },
  MLRNGeoJSONSourceModule: { getClusterExpansionZoom: jest.fn(), getClusterLeaves: jest.fn() },
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNLogModule: { onLog: subscription },
  MLRNMapViewModule: { getZoom: jest.fn(async () => 14) },
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
});

Image.resolveAssetSource = () => ({ uri: 'image.png', width: 1, height: 1, scale: 1 });

module.exports = jest.requireActual('@maplibre/maplibre-react-native');
