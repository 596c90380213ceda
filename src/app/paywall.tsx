export { PaywallScreen as default } from '@/features/subscription/presentation/screens/paywall-screen';
