import { FEATURES } from '../tags';

/** How food is handled in the kitchen is for its owner alone to declare. */
export const SUGGESTIBLE_FEATURES = FEATURES.filter((feature) => feature !== 'gluten-kept-apart');
