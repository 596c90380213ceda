export { FlightDetailScreen as default } from '@/features/logbook/presentation/screens/flight-detail-screen';
