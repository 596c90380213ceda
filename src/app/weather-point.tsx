export { WeatherPointScreen as default } from '@/features/weather/presentation/screens/weather-point-screen';
