import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/composition/app';
import { createDependencies } from '@/composition/create-dependencies';
import { createExpoPlatform } from '@/core/platform/expo/expo-platform';

// At module scope, because a background launch delivers fixes without mounting a component.
const dependencies = createDependencies(createExpoPlatform());

registerRootComponent(() => <App dependencies={dependencies} />);
