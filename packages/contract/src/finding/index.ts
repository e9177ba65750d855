export * from './counts';
export * from './find-among';
export * from './names';
export * from './near-misses';
export * from './order';
export * from './traits';
