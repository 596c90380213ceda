export { AccountScreen as default } from '@/features/account/presentation/screens/account-screen';
