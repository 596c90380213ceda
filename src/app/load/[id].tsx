export { FlightLoadScreen as default } from '@/features/balloons/presentation/screens/flight-load-screen';
