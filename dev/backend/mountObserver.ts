import { Router } from 'express';
import type { BackendContext } from './backendContext';
import { readSimulatedTimeMs } from './simulatedClock';

async function attachMountedSensor({ db, simulator }: BackendContext, serial: string) {
  const device = simulator.findDevice(serial);
  const mount = await db
    .selectFrom('sensors')
    .innerJoin('motors', 'motors.id', 'sensors.motorId')
    .select(['motors.id as motorId', 'motors.ratedRpm', 'sensors.mountedAt'])
    .where('sensors.id', '=', serial)
    .where('sensors.confirmedAt', 'is not', null)
    .executeTakeFirst();
  if (!device?.state.connection || !mount?.mountedAt) return;

  const lastReadingAtMs = device.state.attachment?.lastReadingAtMs ?? 0;
  const isRepeatedMount = mount.mountedAt.getTime() <= lastReadingAtMs;
  if (isRepeatedMount) return;
  await simulator.attachDevice(device, mount.motorId, mount.ratedRpm ?? undefined);
}

/** Plays the technician's part: a confirmed mount means that the sensor is now on its motor. */
export function createMountObserver(context: BackendContext): Router {
  return Router().post('/sensors/:serial/mount', (request, response, next) => {
    const { serial } = request.params;
    // The seed attaches its own sensors, in the past.
    if (readSimulatedTimeMs(request) === undefined) {
      response.once('close', () => {
        attachMountedSensor(context, serial).catch((error: unknown) => {
          console.error(`Sensor ${serial} could not report after its mount: ${String(error)}`);
        });
      });
    }
    next();
  });
}
