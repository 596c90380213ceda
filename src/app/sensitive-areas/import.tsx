export { PlaceImportScreen as default } from '@/features/hazards/presentation/screens/place-import-screen';
