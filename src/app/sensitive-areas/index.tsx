export { SensitiveAreasScreen as default } from '@/features/hazards/presentation/screens/sensitive-areas-screen';
