export { LoadScreen as default } from '@/features/balloons/presentation/screens/load-screen';
