export { MapDisplayScreen as default } from '@/features/settings/presentation/screens/map-display-screen';
