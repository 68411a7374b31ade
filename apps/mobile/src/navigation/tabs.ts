import type { ComponentType } from 'react';
import type { TabName } from './types';

export const tabScreens: Partial<Record<TabName, ComponentType>> = {};
