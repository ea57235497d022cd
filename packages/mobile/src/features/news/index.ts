export { useHeadlines } from './newsQueries';
export * from './NewsRow';
