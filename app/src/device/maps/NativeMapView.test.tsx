import { act, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { zipSync } from 'fflate';
import { mapAdapters } from '.';
import { NativeMapView } from './NativeMapView';

const mockDisk = new Map();
const mockNative = {
    jumpTo: jest.fn(),
    serialised: jest.fn(),
    archive: jest.fn(),
    unbacked: jest.fn(),
};

jest.mock('axios', () => ({ get: jest.fn() }));
jest.mock('../offlineFolder', () => ({
    createUnbackedFolder: async (name) => mockNative.unbacked(name),
}));
jest.mock('../files', () => ({
    files: {
        sizeOf: async (path) => mockDisk.get(path)?.length ?? null,
        write: async (path, bytes) => mockDisk.set(path, bytes),
    },
}));
jest.mock('expo-asset', () => ({
    Asset: { fromModule: () => ({ hash: 'v1', downloadAsync: async () => ({ localUri: 'zip' }) }) },
}));
jest.mock('expo-file-system', () => ({
    Paths: { document: { uri: 'file:///documents/' } },
    File: jest.fn(() => ({ bytes: mockNative.archive })),
}));
jest.mock('@maplibre/maplibre-react-native', () => ({
    Map: 'Map',
    Images: 'Images',
    Layer: 'Layer',
    RasterSource: 'RasterSource',
    Camera: ({ ref }) => void Object.assign(ref, { current: mockNative }),
    GeoJSONSource: ({ id, children }) => mockNative.serialised(id) ?? children,
}));

const lines = (id) => ({
    id,
    data: { type: 'FeatureCollection', features: [] },
    layers: [{ type: 'line', beforeId: 'route' }],
});
const props = {
    base: {
        style: { version: 8, sources: {}, layers: [] },
        icons: {},
        glyphs: 1,
        cameraZooms: [4, 17],
    },
    camera: { center: [137, 36], zoom: 14, bearing: 0 },
    overlays: [
        { id: 'saved', tiles: 'saved', zooms: [9, 16], layers: [] },
        lines('route'),
        lines('track'),
    ],
    onGesture: jest.fn(),
    onViewport: jest.fn(),
};
const native = (type) => screen.UNSAFE_getAllByType(type)[0].props;

async function show() {
    render(<NativeMapView {...props} />);
    await act(() => new Promise((resolve) => setTimeout(resolve)));
}

beforeEach(() => {
    mockDisk.clear();
    for (const name of ['jumpTo', 'serialised', 'archive']) mockNative[name].mockReset();
    mockNative.archive.mockResolvedValue(zipSync({ 'Font/0-255.pbf': Uint8Array.of(7) }));
});

test('reads tiles and glyphs from the disk, unpacking the glyphs once', async () => {
    await show();
    await show();
    expect(mockNative.archive).toHaveBeenCalledTimes(1);
    expect([...mockDisk.get('maps/glyphs/Font/0-255.pbf')]).toEqual([7]);
    expect(native('Map').mapStyle.glyphs).toBe(
        'file:///documents/maps/glyphs/{fontstack}/{range}.pbf'
    );
    expect(native('RasterSource')).toMatchObject({
        tiles: ['file:///documents/maps/tiles/{z}/{x}-{y}.png'],
        tileSize: 256,
        maxzoom: 16,
    });
});

test('still draws the route when the glyphs cannot be unpacked', async () => {
    mockNative.archive.mockRejectedValue(new Error('ENOSPC'));
    await show();
    expect(native('Layer')).toMatchObject({ id: 'route/0', beforeId: 'route' });
});

test('a new fix sends one source and moves the camera, and leaves the style alone', async () => {
    await show();
    const { mapStyle, onDidFinishLoadingStyle } = native('Map');
    expect(mockNative.jumpTo).not.toHaveBeenCalled();
    act(onDidFinishLoadingStyle);
    const camera = { center: [137.1, 36], bearing: 90 };
    screen.rerender(
        <NativeMapView
            {...props}
            camera={camera}
            overlays={[...props.overlays.slice(0, 2), lines('track')]}
        />
    );
    expect(mockNative.serialised.mock.calls.flat()).toEqual(['route', 'track', 'track']);
    expect(mockNative.jumpTo).toHaveBeenLastCalledWith(camera);
    expect(native('Map').mapStyle).toBe(mapStyle);
});

test("only the hiker's own move counts as a gesture", async () => {
    await show();
    for (const userInteraction of [false, true])
        native('Map').onRegionWillChange({ nativeEvent: { userInteraction, animated: false } });
    expect(props.onGesture).toHaveBeenCalledTimes(1);
});

test('panning is enabled explicitly, so that a scroll view does not intercept it', async () => {
    await show();
    expect(native('Map').dragPan).toBe(true);
});

test('a move that Android reports without bounds is passed over', async () => {
    await show();
    const whole = { center: [137, 36], zoom: 9, bounds: [136, 35, 138, 37] };
    for (const nativeEvent of [{}, whole])
        act(() => native('Map').onRegionDidChange({ nativeEvent }));
    expect(props.onViewport.mock.calls).toEqual([[whole]]);
});

test("asks GSI for a tile, hands back a 404 as an answer, and keeps maps out of the system's backup", async () => {
    axios.get.mockResolvedValue({ status: 404, data: new ArrayBuffer(2) });
    expect(await mapAdapters.tileServer.get({ z: 12, x: 3626, y: 1617 })).toEqual({
        status: 404,
        body: new Uint8Array(2),
    });
    const [url, { validateStatus }] = axios.get.mock.calls[0];
    expect(url).toBe('https://cyberjapandata.gsi.go.jp/xyz/std/12/3626/1617.png');
    expect(validateStatus(404)).toBe(true);
    expect(mockNative.unbacked).toHaveBeenCalledWith('maps');
});
