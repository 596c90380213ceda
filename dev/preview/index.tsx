import '@expo/metro-runtime';
import './install-buffer';

import { registerRootComponent } from 'expo';

import { App } from '@/composition/app';
import { createDependencies } from '@/composition/create-dependencies';

import { exposeOutdoorSwitch } from './outdoor-switch';
import { DesktopShell, shouldShowDesktopShell } from './panel/desktop-shell';
import { createPreviewPlatform } from './preview-platform';

async function startApp(): Promise<void> {
  const { platform, controls } = await createPreviewPlatform();
  const dependencies = createDependencies(platform);
  exposeOutdoorSwitch(dependencies);
  window.crownlineSimulator = controls;
  registerRootComponent(() => <App dependencies={dependencies} />);
}

if (shouldShowDesktopShell()) registerRootComponent(DesktopShell);
else void startApp();
