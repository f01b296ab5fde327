import { folderSyncStore } from '@yamashiori/app/src/device/safekeeping/folderSyncStore';
import type { Conditions } from '../conditions';
import { observable } from '../observable';

/** One device's way to a cloud folder in memory. Devices that are given one map share the folder. */
export function memoryCloud(conditions: Conditions, folder = new Map<string, Uint8Array>()) {
    const state = observable({
        refusing: false,
        silent: false,
        cutsReads: false,
        cutsWrites: false,
    });
    const firstHalf = (bytes: Uint8Array) => bytes.slice(0, bytes.length / 2);

    async function reach() {
        if (state.get().silent) await new Promise(() => undefined);
        if (conditions.get().offline) throw new Error('The cloud cannot be reached');
        if (state.get().refusing) throw new Error('The cloud refused the request');
    }

    const store = folderSyncStore({
        place: 'iCloud',
        connect: async () => 'connected',
        async names() {
            await reach();
            return [...folder.keys()];
        },
        async read(name) {
            await reach();
            const bytes = folder.get(name) ?? null;
            return bytes && state.get().cutsReads ? firstHalf(bytes) : bytes;
        },
        async write(name, bytes) {
            await reach();
            const { cutsWrites } = state.get();
            folder.set(name, cutsWrites ? firstHalf(bytes) : bytes);
            if (cutsWrites) throw new Error('The upload was cut off');
        },
        async remove(name) {
            await reach();
            folder.delete(name);
        },
    });
    return { ...store, state, folder };
}
