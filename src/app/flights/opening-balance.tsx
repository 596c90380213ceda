export { OpeningBalanceScreen as default } from '@/features/logbook/presentation/screens/opening-balance-screen';
