import { findsBreakfastIn } from './support/discover';
import { test } from './support/fixtures';

test.use({ world: 'demo' });

findsBreakfastIn('Montevideo');
