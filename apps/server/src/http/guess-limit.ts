export * from '../limits/guesses';
