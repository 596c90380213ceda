export { NewRegionScreen as default } from '@/features/offline/presentation/screens/new-region-screen';
