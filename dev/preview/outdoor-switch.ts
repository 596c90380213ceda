import type { Dependencies } from '@/composition/create-dependencies';

declare global {
  interface Window {
    setCrownlineOutdoorMode(isOn: boolean): void;
  }
}

/** Lets the screenshot command change outdoor mode without leaving the current screen. */
export function exposeOutdoorSwitch({ accountStore }: Dependencies): void {
  window.setCrownlineOutdoorMode = (isOn) => {
    const state = accountStore.getState();
    if (state.status !== 'open') return;
    const { settings, saveSetting } = state.account.settings.store.getState();
    if (settings.outdoorMode !== isOn) saveSetting('outdoorMode', isOn);
  };
}
