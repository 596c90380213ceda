export { BalloonsScreen as default } from '@/features/balloons/presentation/screens/balloons-screen';
