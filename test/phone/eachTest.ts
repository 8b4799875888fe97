import { rmSync } from 'node:fs';
import { format } from 'node:util';
import { startBackend } from './backend';
import { device, newDevice } from './device';
import { quit } from './launch';

// The app runs on real timers and real I/O, which no `act` can wrap.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
// Without it, the random-number library takes this for a remote debugger.
globalThis.nativeCallSyncHook = () => {};

// From the drag-to-reorder library's own hooks, in debug builds only.
const HARMLESS = /^\[Reanimated\] Dependencies should only be used on the web/;

let stopBackend;
let complaints;

beforeEach(async () => {
  complaints = [];
  for (const level of ['warn', 'error'])
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  globalThis.device = newDevice();
  stopBackend = await startBackend();
});

afterEach(async () => {
  await quit();
  stopBackend();
  rmSync(device().root, { recursive: true });
  expect(complaints.filter(complaint => !HARMLESS.test(complaint))).toEqual([]);
});
