export { TrajectoryScreen as default } from '@/features/prediction/presentation/screens/trajectory-screen';
