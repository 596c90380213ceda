export { NewAreaScreen as default } from '@/features/hazards/presentation/screens/area-editor-screen';
