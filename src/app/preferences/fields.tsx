export { FieldsScreen as default } from '@/features/settings/presentation/screens/fields-screen';
