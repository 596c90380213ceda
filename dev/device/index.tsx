import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/composition/app';
import { createDependencies } from '@/composition/create-dependencies';
import { createExpoPlatform } from '@/core/platform/expo/expo-platform';

import { createFakeBilling } from '../fakes/fake-billing';
import { createSimulatedSensors } from './simulated-sensors';

const phone = createExpoPlatform();
const dependencies = createDependencies({
  ...phone,
  ...createSimulatedSensors(phone),
  createBilling: createFakeBilling(phone.apiBaseUrl),
});

registerRootComponent(() => <App dependencies={dependencies} />);
