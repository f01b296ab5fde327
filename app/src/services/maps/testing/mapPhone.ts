import { createPhone, launch } from '../../../../../dev/node/simulatedPhone';

export const never = () => new Promise(() => undefined);

export async function until(holds: () => unknown) {
    while (!(await holds())) await new Promise((resolve) => setTimeout(resolve, 5));
}

/** The app on a phone whose requests for tiles are counted, and can be interfered with. */
export async function startMaps(hardware = createPhone()) {
    const network = { requests: 0, open: 0, mostAtOnce: 0 };
    const interferences = new Map<number, () => unknown>();
    const tileServer = {
        async get(tile) {
            network.mostAtOnce = Math.max(network.mostAtOnce, ++network.open);
            try {
                return (
                    (await interferences.get(++network.requests)?.()) ??
                    (await hardware.tileServer.get(tile))
                );
            } finally {
                network.open--;
            }
        },
    };
    const { phone, services } = await launch({
        ...hardware,
        tileServer,
        connectivity: { ...hardware.connectivity },
    });
    const { maps } = services;
    services.events.emit('foreground');

    return {
        phone,
        services,
        maps,
        network,
        /** Runs as that request is made. Whatever it returns is the answer. */
        atRequest: (count: number, interfere: () => unknown) => interferences.set(count, interfere),
        restart() {
            phone.connectivity.isOnline = never;
            return startMaps(hardware);
        },
        async settled() {
            await until(async () =>
                (await maps.areas()).every(({ state }) => state === 'ready' || state === 'failed')
            );
            return maps.areas();
        },
        async savedTiles() {
            const zooms = await phone.files.list('maps/tiles');
            return (await Promise.all(zooms.map((z) => phone.files.list(`maps/tiles/${z}`)))).flat()
                .length;
        },
    };
}
