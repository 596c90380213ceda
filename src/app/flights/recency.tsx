export { RecencyScreen as default } from '@/features/logbook/presentation/screens/recency-screen';
