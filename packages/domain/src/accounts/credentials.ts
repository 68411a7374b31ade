import { z } from 'zod';
import { parseName, parsePhone } from '../input';
import { accountPolicy } from '../policy';

// Each reads a field as it was typed.

export const typedName = z.string().transform(parseName).pipe(z.string());

export const typedPhone = z.string().transform(parsePhone).pipe(z.string());

export const typedEmail = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const newPassword = z.string().min(accountPolicy.shortestPassword);
