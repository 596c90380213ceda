import type { Page } from '@playwright/test';

import type { SimulatorControls } from '../../dev/simulator/simulator-controls';

/** The page's simulator, with every method asynchronous. */
export type RemoteSimulator = {
  readonly [Name in keyof SimulatorControls]: (
    ...args: Parameters<SimulatorControls[Name]>
  ) => Promise<Awaited<ReturnType<SimulatorControls[Name]>>>;
};

export function createRemoteSimulator(page: Page): RemoteSimulator {
  const callMethod = (methodName: keyof SimulatorControls, args: unknown[]) =>
    page.evaluate(
      (call): unknown =>
        Reflect.apply(
          window.crownlineSimulator[call.methodName],
          window.crownlineSimulator,
          call.args
        ),
      { methodName, args }
    );

  return new Proxy({} as RemoteSimulator, {
    get:
      (_target, methodName: keyof SimulatorControls) =>
      (...args: unknown[]) =>
        callMethod(methodName, args),
  });
}
