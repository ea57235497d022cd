export { useHeadlines } from './newsQueries';
export * from './NewsRow';
export * from './NewsSkeleton';
