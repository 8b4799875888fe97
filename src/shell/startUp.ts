import { create } from 'zustand';
import { NewerFormatError } from '../data/database/database';
import { openData } from '../data/openData';
import { currentSettings } from '../data/settings';
import { applyLocale } from '../i18n/locale';
import { claimApp } from '../platform/appLock';
import { reportError } from '../platform/monitoring';

export type Stage = 'opening' | 'ready' | 'otherTab' | 'newer' | 'unopened';

export const useStartUp = create<{ stage: Stage; error?: unknown }>(() => ({ stage: 'opening' }));

export async function startUp(): Promise<void> {
  try {
    await claimApp(() => useStartUp.setState({ stage: 'otherTab' }));
    await openData();
    applyLocale(currentSettings());
    useStartUp.setState({ stage: 'ready' });
  } catch (error) {
    useStartUp.setState({ stage: error instanceof NewerFormatError ? 'newer' : 'unopened', error });
    reportError('open-failed', error);
  }
}
