import { z } from 'zod';
import { parsePhone } from '../input';
import { mobilityPolicy } from '../policy';

/** How the crew finds and reaches the driver. */
export const meetingSchema = z.object({
  landmark: z.string().trim().max(mobilityPolicy.maxLandmarkLength),
  phone: z.string().transform(parsePhone).pipe(z.string()),
});
