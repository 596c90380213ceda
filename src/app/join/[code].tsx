export { JoinScreen as default } from '@/features/team/presentation/screens/join-screen';
