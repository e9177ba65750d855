export * from '../limits/work-queue';
