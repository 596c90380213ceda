export { StatisticsScreen as default } from '@/features/logbook/presentation/screens/statistics-screen';
