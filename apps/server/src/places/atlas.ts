export { loadCities } from './city-index';
