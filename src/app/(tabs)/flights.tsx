export { FlightsScreen as default } from '@/features/logbook/presentation/screens/flights-screen';
