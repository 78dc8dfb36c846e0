import { mapValues, once } from 'es-toolkit';
import { parseMonkeyC } from '../../scripts/check-monkeyc/parseMonkeyC';
import { readReaderSources, readReaderStrings } from '../../scripts/check-monkeyc/readerProject';
import type { DeviceProfile } from './deviceProfiles';
import { CallStack } from './interpreter/CallStack';
import { loadPrograms } from './interpreter/declarations';
import { asScope, createScope, Scope } from './interpreter/Scope';
import { callValue, type Class, type Value } from './interpreter/values';
import { EventLoop } from './toybox/EventLoop';
import type { FakeCommunications } from './toybox/FakeCommunications';
import type { FakeStorage } from './toybox/FakeStorage';
import { createGraphicsModule, type GraphicsDevice } from './toybox/graphics';
import { CLASS_WITHOUT_INSTANCES, createLangModule } from './toybox/lang';
import { createAttentionModule, createSystemModule, type DeviceState } from './toybox/system';
import { createTimerModule } from './toybox/timer';
import { createUtilityModules } from './toybox/utilities';
import { ViewStack } from './toybox/ViewStack';

interface Device extends DeviceState, GraphicsDevice {
  profile: DeviceProfile;
  storage: FakeStorage;
  communications: FakeCommunications;
}

const parseReader = once(() =>
  Object.entries(readReaderSources()).map(([filePath, source]) => parseMonkeyC(source, filePath)),
);

/** Starts the Monkey C source of apps/garmin on a fake Toybox. */
export function launchReader(device: Device) {
  const eventLoop = new EventLoop();
  const { watchdog } = eventLoop;
  const strings = readReaderStrings(device.language);
  const viewStack = new ViewStack(strings);
  const toybox = createScope({
    ...createUtilityModules(),
    Application: createScope({ AppBase: CLASS_WITHOUT_INSTANCES, getApp: () => app }),
    Attention: createAttentionModule(),
    Communications: device.communications.createModule(eventLoop),
    Graphics: createGraphicsModule(device),
    Lang: createLangModule(),
    Rez: createScope({ Strings: createScope(mapValues(strings, (_text, id) => id)) }),
    Storage: device.storage.createModule(),
    System: createSystemModule(device),
    Timer: createTimerModule(eventLoop),
    WatchUi: viewStack.createModule(),
  });
  const globals = new Scope(toybox);

  function createInstance(className: string, ...args: Value[]) {
    const { construct } = globals.getMember(className) as Class;
    return asScope(watchdog.runCallback(() => callValue(construct, args)));
  }

  const context = { scope: globals, watchdog, callStack: new CallStack() };
  watchdog.runCallback(() => loadPrograms(parseReader(), context));
  const app: Scope = createInstance('ReaderApp');
  watchdog.runCallback(() => {
    app.callMember('onStart', null);
    const [view, delegate] = app.callMember('getInitialView') as Value[];
    viewStack.entries.push({ view: asScope(view), delegate: asScope(delegate) });
    viewStack.showTopView();
  });
  return { app, globals, eventLoop, viewStack, createInstance };
}
