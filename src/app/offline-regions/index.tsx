export { RegionsScreen as default } from '@/features/offline/presentation/screens/regions-screen';
