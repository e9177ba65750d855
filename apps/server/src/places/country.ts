export { countryAt } from '@breakfast/region';
