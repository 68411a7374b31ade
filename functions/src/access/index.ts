import type { Feature } from '../core/feature';
import { updateClaims } from './roles';

export const accessControl: Feature = { tasks: [updateClaims] };
