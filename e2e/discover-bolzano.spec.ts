import { findsBreakfastIn } from './support/discover';
import { BOLZANO_EXTRACT, test } from './support/fixtures';

test.use({ world: 'bolzano-demo' });
test.skip(!BOLZANO_EXTRACT, 'Set OSM_EXTRACTS to a folder that holds bolzano.osm.pbf.');

findsBreakfastIn('Bolzano');
