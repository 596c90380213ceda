export { ImportScreen as default } from '@/features/logbook/presentation/screens/import-screen';
