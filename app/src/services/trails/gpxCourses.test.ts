import { writeGpx } from '@yamashiori/core/formats/gpx/write';
import { offsetBy, type LngLat, type Position } from '@yamashiori/core/geo/point';
import { trackOf } from '@yamashiori/core/track/lines';
import { launch } from '../../../../dev/node/simulatedPhone';
import { outsideFile } from '../../../../dev/standins/scriptedDocuments';

const AT_SEA: LngLat = [140, 30];
const KAMIKOCHI: LngLat = [137.6375, 36.249];
const YARI: LngLat = [137.6476, 36.342];

/** A point every 20 m due north, over water, where no trail or landmark interferes. */
function northward(fromM: number, toM: number, heightAt: (atM: number) => number | null) {
    const line: Position[] = [];
    for (let atM = fromM; atM <= toM; atM += 20)
        line.push([...offsetBy(AT_SEA, 0, atM), heightAt(atM)]);
    return trackOf(line)[0];
}

const fileOf = (gpx) => outsideFile('walk.gpx', writeGpx(gpx));
const recording = (track, waypoints = []) =>
    fileOf({ tracks: [{ name: null, note: '', track }], waypoints });

let services;
beforeAll(async () => ({ services } = await launch()));

test('a noisy recording has one ascent as a course and as a record, and a sane time', async () => {
    const noisy = [northward(0, 4000, (atM) => 1000 + atM / 10 + (atM % 40 ? 6 : -6))];
    const clean = [northward(0, 4000, (atM) => 1000 + atM / 10)];
    const course = await services.gpxCourses.fromFile(recording(noisy));
    const truth = await services.gpxCourses.fromFile(recording(clean));
    expect(course.gainM).toBe((await services.records.describeTrack(noisy)).gainM);
    expect(course.courseTimeMin / truth.courseTimeMin).toBeCloseTo(1, 1);
    expect(course).toMatchObject({ source: 'gpx', title: 'walk', difficulty: null });
});

test('waypoints and named route points beside the line become checkpoints', async () => {
    const points = northward(0, 2000, () => 500).map((point, i) => ({
        ...point,
        name: i === 70 ? '水場' : `WP${i}`,
    }));
    const waypoints = [
        { ...points[30], name: '展望台' },
        { ...points[50], lon: 140.1, name: '遠くの店' },
    ];
    const file = fileOf({ routes: [{ name: '試し', note: '', points }], waypoints });
    const { checkpoints } = await services.gpxCourses.fromFile(file);
    expect(checkpoints.map(({ name }) => name)).toEqual([null, '展望台', '水場', null]);
});

test.each([null, 0])(
    'heights of %s come from the trails beneath, or stay unknown',
    async (blank) => {
        const climb = await services.routing.between(KAMIKOCHI, YARI);
        const flat = trackOf(climb.line.map(([lon, lat]) => [lon, lat, blank]));
        const course = await services.gpxCourses.fromFile(recording(flat));
        expect(course.gainM / climb.gainM).toBeCloseTo(1, 1);
        expect(course.courseTimeMin / climb.courseTimeMin).toBeCloseTo(1, 1);
        expect((await services.catalog.mountain(course.mountainId)).name).toBe('槍ヶ岳');

        const adrift = recording([northward(0, 1000, () => blank)]);
        expect(await services.gpxCourses.fromFile(adrift)).toMatchObject({
            gainM: null,
            constant: null,
        });
    }
);

test('a gap in a recording is joined along a trail, but never across open ground', async () => {
    const partsIn = async (track) =>
        (await services.gpxCourses.choicesIn(recording(track))).map(({ part }) => part);
    const [climb] = trackOf((await services.routing.between(KAMIKOCHI, YARI)).line);
    expect(await partsIn([climb.slice(0, 150), climb.slice(190)])).toEqual(['joined', 1, 2]);

    const level = () => 100;
    expect(await partsIn([northward(0, 1000, level), northward(2000, 3000, level)])).toEqual([
        1, 2,
    ]);
    expect(await partsIn([northward(0, 1000, level), northward(1040, 3000, level)])).toEqual([
        null,
    ]);
});

test('a broken file is refused with its line and column, and one without a route says so', async () => {
    const broken = outsideFile('broken.gpx', '<gpx>\n<trk>\n</gpx>');
    await expect(services.gpxCourses.fromFile(broken)).rejects.toMatchObject({
        details: { line: 3, column: 6 },
    });
    const onePoint = recording([northward(0, 0, () => 100)]);
    await expect(services.gpxCourses.fromFile(onePoint)).rejects.toThrow('gpxNoRoute');
});
