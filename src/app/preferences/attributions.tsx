export { AttributionsScreen as default } from '@/features/settings/presentation/screens/attributions-screen';
