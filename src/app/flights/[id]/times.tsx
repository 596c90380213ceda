export { FlightTimesScreen as default } from '@/features/logbook/presentation/screens/flight-times-screen';
