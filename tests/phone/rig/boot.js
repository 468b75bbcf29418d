// Starts a release bundle in `vm`, over stand-ins for all that is native.
import { createContext, Script } from 'node:vm';
import { bundlePath, read } from '../../../scripts/native/tools.js';
import { createClock } from './clock.js';
import { createFabric, ROOT_TAG } from './fabric.js';
import { createFingers } from './fingers.js';
import { createAnimationDriver } from './native/animationDriver.js';
import { createGestures } from './native/gestures.js';
import { handOffModules } from './native/handOff.js';
import { lenient, moduleTable } from './native/modules.js';
import { storageModule } from './native/storage.js';
import { systemModules } from './native/system.js';

const EPOCH = Date.UTC(2027, 0, 1, 12);
const ERROR_LEVEL = 3;
const APP_NAME = JSON.parse(read('app.json')).name;

const scripts = {};
const scriptAt = (filename) => (scripts[filename] ??= new Script(read(filename), { filename }));

function dateOn(clock) {
  const now = () => Math.floor(EPOCH + clock.now());
  return new Proxy(Date, {
    construct: (_, args) => new Date(...(args.length > 0 ? args : [now()])),
    get: (_, key) => (key === 'now' ? now : Date[key]),
  });
}

/** `state` is what a test can see and set: { stored, oldStored, conditions, sent, spoken, errors }. */
export function boot(model, state) {
  const report = (error) => state.errors.push(String(error?.stack ?? error));
  const clock = createClock(report);
  const emit = (...event) => clock.after(0, () => app.__rctDeviceEventEmitter.emit(...event));
  const fabric = createFabric(model, clock);
  const { module: animationDriver, drawnProps } = createAnimationDriver(clock, emit);
  const gestures = createGestures(emit, drawnProps);

  const app = createContext({
    ...clock.globals,
    // Hermes has these, and a bare V8 context does not.
    ...{ TextEncoder, atob, btoa },
    Date: dateOn(clock),
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    HermesInternal: { hasPromise: () => true },
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: lenient(fabric.uiManager),
    nativeLoggingHook: (message, level) => level >= ERROR_LEVEL && report(message),
    nativeModuleProxy: moduleTable({
      ...systemModules({ model, clock, ...state }),
      ...handOffModules({ model, ...state }),
      RNAsyncStorage: storageModule(state),
      RNGestureHandlerModule: gestures.module,
      NativeDOMCxx: fabric.dom,
      NativeAnimatedModule: animationDriver,
      NativeAnimatedTurboModule: animationDriver,
    }),
  });

  scriptAt(bundlePath(model.platform)).runInContext(app);
  app.RN$AppRegistry.runApplication(APP_NAME, { rootTag: ROOT_TAG, initialProps: {}, fabric: true });

  const land = createFingers({ model, clock, fabric, gestures, drawnProps });
  return { wait: clock.advance, emit, fabric, drawnProps, land };
}
