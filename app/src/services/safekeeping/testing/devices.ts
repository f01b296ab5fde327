import { createPhone, launch } from '../../../../../dev/node/simulatedPhone';
import { memoryCloud } from '../../../../../dev/standins/safekeeping/memoryCloud';

/** A phone with Pro that syncs through `cloud`. */
export async function syncingDevice(cloud: Map<string, Uint8Array>, deviceId: string) {
    const alone = createPhone();
    await alone.keyValues.setItem('deviceId', JSON.stringify(deviceId));
    const device = await launch({ ...alone, syncStore: memoryCloud(alone.conditions, cloud) });
    await device.services.pro.buy();
    await device.services.sync.turnOn();
    return device;
}
