import { findsBreakfastIn } from './support/discover';
import { test } from './support/fixtures';

test.use({ world: 'demo' });

findsBreakfastIn('Montevideo', {
  timeZone: 'America/Montevideo',
  station: 'Ciudad Vieja',
  typed: 'ciudad vieja',
});
