export * from './claims';
export * from './codes';
export * from './distance';
export * from './finding';
export * from './hours';
export * from './limits';
export * from './local-time';
export * from './map-tiles';
export * from './notices';
export * from './problems';
export * from './public-pages';
export * from './rating';
export * from './refusals';
export * from './tags';
export * from './text';

// The schemas themselves are in `@breakfast/contract/schemas`, so that the rules load without zod.
export type * from './schemas';
