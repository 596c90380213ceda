export { NotFoundScreen as default } from '@/core/components/fallback-screens';
