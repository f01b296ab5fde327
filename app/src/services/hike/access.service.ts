import type { PermissionKind, PermissionState } from '../../interfaces/hike/permissions';
import type { Base } from '../base';

export function createAccessService({ adapters: { permissions }, events }: Base) {
    // The hiker may be coming back from the system's Settings.
    events.on('foreground', () => events.emit('changed', 'permissions'));

    let wasOff = false;
    async function read() {
        const access = await permissions.read();
        // Android's quick settings switch location on without the app ever leaving the front.
        const switchedOn = wasOff && access.locationOn;
        wasOff = !access.locationOn;
        if (switchedOn) events.emit('changed', 'permissions');
        return access;
    }

    const stateOf = async (kind: PermissionKind) => (await permissions.read())[kind];

    /** Shows the system's prompt if it still has one to show. */
    async function ask(kind: PermissionKind): Promise<PermissionState> {
        if ((await stateOf(kind)) === 'askable') await permissions.request(kind);
        events.emit('changed', 'permissions');
        return stateOf(kind);
    }

    return {
        read,
        ask,
        /** For a hiker who wants to allow it: the prompt, or else the system's Settings. */
        async allow(kind: PermissionKind): Promise<void> {
            if ((await stateOf(kind)) === 'askable') await ask(kind);
            else await permissions.openSettings();
        },
    };
}

export type AccessService = ReturnType<typeof createAccessService>;
