import type { DeviceStore } from './Till';

/** Premium is sold in the phone app only. */
export const deviceStore: DeviceStore | null = null;
