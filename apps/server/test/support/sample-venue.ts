// It imports nothing, so that the app's tests and the browser flows can use it too.
export const ROME = { lat: 41.9028, lon: 12.4964 };

export const VENUE_INPUT = {
  name: 'Bar Esempio',
  address: 'Via dei Tigli 8',
  ...ROME,
  description: '',
  categories: ['traditional'],
  features: [],
  hours: [],
};
