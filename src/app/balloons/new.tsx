export { NewBalloonScreen as default } from '@/features/balloons/presentation/screens/balloon-form-screen';
