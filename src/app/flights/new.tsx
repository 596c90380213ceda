export { NewEntryScreen as default } from '@/features/logbook/presentation/screens/entry-form-screen';
