export { SignInAgainScreen as default } from '@/features/account/presentation/screens/sign-in-screen';
