export { EditBalloonScreen as default } from '@/features/balloons/presentation/screens/balloon-form-screen';
