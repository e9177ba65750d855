export { buildRegion, MONTEVIDEO } from './build-region';
export { Cities } from './cities/cities';
export { countryAt } from './country';
export { isWithin } from './extent';
export { fitText } from './fit-text';
export { geocode, reverseGeocode, type PlaceSources } from './geocode';
export { glyphFolder, worldGeoJson } from './map-assets';
export { openRegion, type Region } from './region';
export { RegionError } from './region-error';
