import { PbfReader, PbfWriter } from 'pbf';
import type { Position } from '../geo/point';
import { UNITS_PER_DEGREE } from './grid';
import { TRAIL_KINDS, type TrailSegment } from './model';

const KIND_BITS = 3;
const CLOSED = 4;
const EXPERT = 8;
const ONE_WAY = 16;
const NAMED = 32;
const NO_HEIGHTS = 64;

/** Segments with consecutive ids, as varints. Nodes and vertices are steps from the one before. */
export function encodeTrails(segments: readonly TrailSegment[]): Uint8Array {
    const out = new PbfWriter();
    const last = { node: 0, x: 0, y: 0, z: 0 };
    const writeStep = (key: keyof typeof last, value: number) => {
        out.writeSVarint(Math.round(value) - last[key]);
        last[key] = Math.round(value);
    };
    out.writeVarint(segments[0].id);
    for (const { kind, closed, expert, oneWay, hazardName, fromNode, toNode, line } of segments) {
        const hasHeights = line.every((position) => position[2] !== null);
        out.writeVarint(
            TRAIL_KINDS.indexOf(kind) |
                (closed ? CLOSED : 0) |
                (expert ? EXPERT : 0) |
                (oneWay ? ONE_WAY : 0) |
                (hazardName ? NAMED : 0) |
                (hasHeights ? 0 : NO_HEIGHTS)
        );
        if (hazardName) out.writeString(hazardName);
        writeStep('node', fromNode);
        writeStep('node', toNode);
        out.writeVarint(line.length);
        for (const [lon, lat, eleM] of line) {
            writeStep('x', lon * UNITS_PER_DEGREE);
            writeStep('y', lat * UNITS_PER_DEGREE);
            if (hasHeights) writeStep('z', eleM ?? 0);
        }
    }
    return out.finish();
}

export function decodeTrails(bytes: Uint8Array): TrailSegment[] {
    const input = new PbfReader(bytes);
    const segments: TrailSegment[] = [];
    const units = UNITS_PER_DEGREE;
    let [node, x, y, z] = [0, 0, 0, 0];
    for (let id = input.readVarint(); input.pos < input.length; id++) {
        const flags = input.readVarint();
        const hazardName = flags & NAMED ? input.readString() : null;
        const fromNode = (node += input.readSVarint());
        const toNode = (node += input.readSVarint());
        const line: Position[] = [];
        for (let left = input.readVarint(); left > 0; left--) {
            x += input.readSVarint();
            y += input.readSVarint();
            line.push([
                x / units,
                y / units,
                flags & NO_HEIGHTS ? null : (z += input.readSVarint()),
            ]);
        }
        segments.push({
            id,
            fromNode,
            toNode,
            kind: TRAIL_KINDS[flags & KIND_BITS],
            closed: (flags & CLOSED) !== 0,
            expert: (flags & EXPERT) !== 0,
            oneWay: (flags & ONE_WAY) !== 0,
            hazardName,
            line,
        });
    }
    return segments;
}
