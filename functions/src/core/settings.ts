import type { PlatformSettings } from '@urjapath/domain/flags';
import { collection } from './collection';

/** Read it without a lock, so that requests do not queue on one shared document. */
export const settings = collection<PlatformSettings>('settings');
