import { z } from 'zod';

/** A document id. It cannot name another path, nor one of Firestore's reserved ids. */
export const id = z.string().regex(/^[A-Za-z0-9][\w~%.:*-]{0,299}$/);

export const paise = z.int().min(0).max(10_00_000_00);

export const instant = z.int().min(0).max(4_102_444_800_000);

export const position = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const text = (max: number) => z.string().trim().min(1).max(max);
