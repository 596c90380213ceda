export { UnitsScreen as default } from '@/features/settings/presentation/screens/units-screen';
