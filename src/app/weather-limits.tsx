export { WeatherLimitsScreen as default } from '@/features/weather/presentation/screens/weather-limits-screen';
