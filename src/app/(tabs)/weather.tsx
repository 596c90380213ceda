export { WeatherScreen as default } from '@/features/weather/presentation/screens/weather-screen';
