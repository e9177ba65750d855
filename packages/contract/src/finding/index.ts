export * from './find-among';
export * from './names';
export * from './near-misses';
export * from './order';
export * from './tally';
export * from './traits';
