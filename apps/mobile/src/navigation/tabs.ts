import type { ComponentType } from 'react';
import { MapScreen } from '@/screens/map/map-screen';
import type { TabName } from './types';

export const tabScreens: Partial<Record<TabName, ComponentType>> = { Map: MapScreen };
