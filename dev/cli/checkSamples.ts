import type { Gpx } from '@yamashiori/core/formats/gpx/model';
import { readGpx, readGpxFile } from '@yamashiori/core/formats/gpx/read';
import { writeGpx } from '@yamashiori/core/formats/gpx/write';
import { distancesAlong } from '@yamashiori/core/track/lines';
import { measureTrack } from '@yamashiori/core/track/measure';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { diskFile } from '../node/diskFile';
import { printJson, runCommand, typedPath, UsageError } from './runCommand';

type Expected = Record<string, string>;

/** It marks a pause with two points off the globe, which the reference counts and walks to. */
const PAUSE_MARKERS = /legacy_gpx_pause_resume/;
/** One walk, as three apps recorded it. */
const SAME_WALK = /kyoto/;
const EARTH_MODEL_TOLERANCE = 0.005;
const ASCENT_TOLERANCE = 0.1;
const AWKWARD_NAME = '槍 & 穂高 <2泊> ⛰';

const trackOf = (gpx: Gpx) => gpx.tracks.flatMap(({ track }) => track);

function checkReading(gpx: Gpx, expected: Expected) {
    const track = trackOf(gpx);
    const times = track.flat().flatMap(({ t }) => t ?? []);
    const instant = (text: string) => (text ? Date.parse(text) : undefined);
    const hasMarkers = PAUSE_MARKERS.test(expected.file);
    assert.deepEqual(
        {
            points: track.flat().length,
            waypoints: gpx.waypoints.length,
            routePoints: gpx.routes.flatMap(({ points }) => points).length,
            times: [times[0], times.at(-1)],
        },
        {
            points: +expected.points - (hasMarkers ? 2 : 0),
            waypoints: +expected.waypoints,
            routePoints: +expected.route_points,
            times: [instant(expected.first_time), instant(expected.last_time)],
        }
    );
    const lengthM = track.reduce((sum, segment) => sum + (distancesAlong(segment).at(-1) ?? 0), 0);
    if (hasMarkers) return assert.ok(track.length === 2 && lengthM < 1000, 'the pause was walked');
    // The reference counts empty segments too.
    assert.ok(track.length <= +expected.segments, `${track.length} segments`);
    const allowedM = Math.max(0.1, +expected.distance_m * EARTH_MODEL_TOLERANCE);
    assert.ok(Math.abs(lengthM - +expected.distance_m) <= allowedM, `${lengthM} m long`);
}

async function checkExport(gpx: Gpx, schema: string) {
    const named = { ...gpx, name: AWKWARD_NAME };
    const input = writeGpx(named);
    execFileSync('xmllint', ['--noout', '--nonet', '--schema', schema, '-'], {
        input,
        stdio: 'pipe',
    });
    assert.deepEqual(await readGpx(input), named, 'its export does not come back the same');
}

runCommand(async (_services, args) => {
    if (args.length !== 1) throw new UsageError('Usage: tsx dev/cli/checkSamples.ts FOLDER');
    const folder = typedPath(args[0]);
    const table = readFileSync(join(folder, 'gpx-expected.csv'), 'utf8');
    const rows = Papa.parse<Expected>(table, { header: true, skipEmptyLines: true }).data;
    const failures: string[] = [];
    const ascentsM: number[] = [];
    for (const expected of rows) {
        try {
            const reading = readGpxFile(await diskFile(join(folder, expected.file)));
            if (expected.note.startsWith('refused')) {
                await assert.rejects(reading, /"line":\d+,"column":\d+/);
                continue;
            }
            const gpx = await reading;
            checkReading(gpx, expected);
            await checkExport(gpx, join(folder, 'gpx-format/gpx11.xsd'));
            if (SAME_WALK.test(expected.file)) ascentsM.push(measureTrack(trackOf(gpx)).gainM ?? 0);
        } catch (error) {
            failures.push(`${expected.file}: ${(error as Error).message}`);
        }
    }
    const spread = Math.max(...ascentsM) / Math.min(...ascentsM) - 1;
    if (ascentsM.length !== 3 || !(spread <= ASCENT_TOLERANCE)) {
        failures.push(`The three recordings of one walk ascend ${ascentsM.join(', ')} m`);
    }
    if (failures.length > 0) throw new UsageError(failures.join('\n'));
    printJson({ files: rows.length, ascentsM });
});
