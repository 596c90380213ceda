export { TabNavigator as default } from '@/composition/navigation/tab-navigator';
