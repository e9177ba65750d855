export { buildRegion, MONTEVIDEO } from './build-region';
export { countryAt } from './country';
export { openRegion, type Region } from './region';
export { RegionError } from './region-error';
export { glyphFolder, worldGeoJson } from './map-assets';
