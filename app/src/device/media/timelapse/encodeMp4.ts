import { TIMELAPSE, type TimelapseScene } from '@yamashiori/core/timelapse/scene';
import {
    BufferTarget,
    canEncodeVideo,
    CanvasSource,
    Mp4OutputFormat,
    Output,
    Quality,
} from 'mediabunny';
import { framePainter, newPen } from './drawFrames';

const quality = new Quality({ bitrate: 2_000_000 });
const FRAMES_PER_REPORT = 15;

/** Encodes with the system's H.264 encoder, through WebCodecs. Null where there is none. */
export async function encodeMp4(
    scene: TimelapseScene,
    signal: AbortSignal,
    onProgress: (fraction: number) => Promise<void>
): Promise<Uint8Array | null> {
    const { width, height, framesPerSecond, holdSeconds } = TIMELAPSE;
    if (!(await canEncodeVideo('avc', { width, height, quality }))) return null;

    const pen = newPen();
    const paint = await framePainter(pen, scene);
    const target = new BufferTarget();
    const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
    const source = new CanvasSource(pen.canvas, { codec: 'avc', quality });
    output.addVideoTrack(source, { frameRate: framesPerSecond });
    await output.start();
    try {
        const count = scene.frames.length + holdSeconds * framesPerSecond;
        for (let index = 0; index < count; index++) {
            if (signal.aborted) throw new Error('Encoding was cancelled');
            if (index < scene.frames.length) paint(scene.frames[index]);
            await source.add(index / framesPerSecond, 1 / framesPerSecond);
            if (index % FRAMES_PER_REPORT === 0) await onProgress(index / count);
        }
    } catch (error) {
        await output.cancel();
        throw error;
    }
    await output.finalize();
    return target.buffer && new Uint8Array(target.buffer);
}
