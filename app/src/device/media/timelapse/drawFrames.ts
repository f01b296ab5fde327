import {
    TIMELAPSE,
    type Pixel,
    type TimelapseFrame,
    type TimelapseScene,
} from '@yamashiori/core/timelapse/scene';
import { pictureColors as colors } from '../../../theme/pictureColors';

type Pen = CanvasRenderingContext2D;

const { width, height, mapTop, mapHeight } = TIMELAPSE;
const MAP_BOTTOM = mapTop + mapHeight;
const MARGIN = 32;
const PROFILE_HEIGHT = 64;

export function newPen(): Pen {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const pen = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
    if (!pen) throw new Error('No canvas to draw on');
    pen.lineCap = pen.lineJoin = 'round';
    return pen;
}

function trace(pen: Pen, lines: Pixel[][]) {
    pen.beginPath();
    for (const line of lines) {
        line.forEach(([x, y], index) => (index === 0 ? pen.moveTo(x, y) : pen.lineTo(x, y)));
    }
}

function stroke(pen: Pen, color: string, lineWidth: number) {
    Object.assign(pen, { strokeStyle: color, lineWidth }).stroke();
}

function box(pen: Pen, color: string, ...place: Parameters<Pen['fillRect']>) {
    Object.assign(pen, { fillStyle: color }).fillRect(...place);
}

function dot(pen: Pen, [x, y]: Pixel, radius: number, color: string) {
    pen.beginPath();
    pen.arc(x, y, radius, 0, 2 * Math.PI);
    Object.assign(pen, { fillStyle: color }).fill();
    stroke(pen, colors.light, 4);
}

function type(pen: Pen, font: string, color: string, textAlign: CanvasTextAlign = 'left'): Pen {
    return Object.assign(pen, { font: `${font} sans-serif`, fillStyle: color, textAlign });
}

async function drawMap(pen: Pen, { tiles, trails, lines }: TimelapseScene) {
    box(pen, colors.mapGround, 0, 0, width, mapHeight);
    for (const { uri, x, y, size } of tiles) {
        const image = new Image();
        const loaded = await new Promise((resolve) => {
            image.onload = () => resolve(true);
            image.onerror = () => resolve(false);
            image.src = uri;
        });
        if (loaded) pen.drawImage(image, x, y, size + 0.5, size + 0.5);
    }
    box(pen, colors.mapWash, 0, 0, width, mapHeight);
    trace(pen, trails);
    stroke(pen, colors.trail, 1.5);
    trace(pen, lines);
    stroke(pen, colors.routeAhead, 5);
}

/** What is the same in every frame. */
async function drawBackdrop(scene: TimelapseScene): Promise<HTMLCanvasElement> {
    const pen = newPen();
    pen.translate(0, mapTop);
    await drawMap(pen, scene);
    pen.resetTransform();
    box(pen, colors.deep, 0, 0, width, mapTop);
    box(pen, colors.deep, 0, MAP_BOTTOM, width, height - MAP_BOTTOM);

    const creditWidth = type(pen, '15px', colors.deep).measureText(scene.credit).width + 16;
    box(pen, colors.creditGround, width - creditWidth, MAP_BOTTOM - 24, creditWidth, 24);
    type(pen, '15px', colors.deep, 'right').fillText(scene.credit, width - 8, MAP_BOTTOM - 7);

    const title = [...scene.title];
    type(pen, 'bold 44px', colors.light);
    // A long title is narrowed a little, and cut beyond that.
    while (pen.measureText(title.join('')).width > width * 1.15) title.splice(-2, 2, '…');
    pen.fillText(title.join(''), MARGIN, 64, width - 2 * MARGIN);
    type(pen, 'bold 22px', colors.mist, 'right').fillText(scene.brand, width - MARGIN, 104);
    return pen.canvas;
}

function drawSummit(pen: Pen, { name, at }: TimelapseScene['summits'][number], named: boolean) {
    dot(pen, at, 8, colors.deep);
    if (!named) return;
    const half = type(pen, 'bold 22px', colors.light).measureText(name).width / 2;
    const x = Math.max(half + MARGIN, Math.min(width - half - MARGIN, at[0]));
    const y = at[1] < 64 ? at[1] + 38 : at[1] - 38;
    trace(pen, [
        [
            [x - half, y],
            [x + half, y],
        ],
    ]);
    stroke(pen, colors.deep, 38);
    type(pen, 'bold 22px', colors.light, 'center').fillText(name, x, y + 8);
}

function drawWalk(pen: Pen, { lines, summits }: TimelapseScene, frame: TimelapseFrame) {
    pen.translate(0, mapTop);
    const underWay = [...lines[frame.line].slice(0, frame.passed), frame.at];
    trace(pen, [...lines.slice(0, frame.line), underWay]);
    stroke(pen, colors.light, 11);
    stroke(pen, colors.route, 6);
    const reached = summits.filter(({ progress }) => progress <= frame.progress);
    reached.forEach((summit, index) => drawSummit(pen, summit, index === reached.length - 1));
    dot(pen, frame.at, 12, colors.route);
    pen.resetTransform();
}

function drawProfile(pen: Pen, profile: Pixel[], progress: number) {
    const skyline = profile.map(([x, y]): Pixel => [x * width, height - 12 - y * PROFILE_HEIGHT]);
    trace(pen, [[[0, height], ...skyline, [width, height]]]);
    pen.save();
    pen.clip();
    box(pen, colors.deepRaised, 0, MAP_BOTTOM, width, height);
    box(pen, colors.mint, 0, MAP_BOTTOM, progress * width, height);
    pen.restore();
}

/** Gives the function that paints one frame of the scene with `pen`. */
export async function framePainter(pen: Pen, scene: TimelapseScene) {
    const backdrop = await drawBackdrop(scene);
    const columnWidth = (width - 2 * MARGIN) / scene.labels.length;
    return (frame: TimelapseFrame) => {
        pen.drawImage(backdrop, 0, 0);
        drawWalk(pen, scene, frame);
        drawProfile(pen, scene.profile, frame.progress);
        type(pen, '24px', colors.mint).fillText(frame.date, MARGIN, 104);
        scene.labels.forEach((label, index) => {
            const x = MARGIN + index * columnWidth;
            type(pen, '20px', colors.mist).fillText(label, x, MAP_BOTTOM + 40);
            type(pen, 'bold 46px', colors.light);
            pen.fillText(frame.figures[index], x, MAP_BOTTOM + 92, columnWidth - 16);
        });
    };
}
