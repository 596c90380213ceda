export { TeamScreen as default } from '@/features/team/presentation/screens/team-screen';
