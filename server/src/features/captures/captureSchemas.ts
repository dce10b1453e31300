import { z } from 'zod';
import { timestampSchema } from '../../http/commonSchemas.js';

export const captureSchema = z
  .object({
    id: z.uuid(),
    motorId: z.uuid(),
    takenAt: timestampSchema,
    sampleRateHz: z.int(),
    rpm: z.number(),
    waveform: z.array(z.number()).meta({ description: 'Acceleration in g.' }),
    fftHz: z.array(z.number()).meta({ description: 'From 0 to sampleRateHz / 2.' }),
    fftAmp: z.array(z.number()).meta({ description: 'Single-sided peak amplitude in g.' }),
  })
  .meta({ id: 'Capture' });

export type Capture = z.infer<typeof captureSchema>;
