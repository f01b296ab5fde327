export type Pixel = [x: number, y: number];

export interface TimelapseFrame {
    /** The hiker is at `at`, on this line, past this many of its vertices. */
    line: number;
    passed: number;
    at: Pixel;
    /** How much of the distance lies behind, from 0 to 1. */
    progress: number;
    date: string;
    /** One for each of the scene's `labels`. */
    figures: string[];
}

/** All that the encoder draws, as plain data with finished texts, so that it can cross a bridge. */
export interface TimelapseScene {
    title: string;
    brand: string;
    credit: string;
    labels: string[];
    tiles: { uri: string; x: number; y: number; size: number }[];
    trails: Pixel[][];
    lines: Pixel[][];
    /** Each appears once the hiker's progress reaches its own. */
    summits: { name: string; at: Pixel; progress: number }[];
    /** The skyline, with both distance and height from 0 to 1. */
    profile: Pixel[];
    frames: TimelapseFrame[];
}

/** Sides are multiples of 16, which every H.264 encoder accepts. The map lies between two bands. */
export const TIMELAPSE = {
    width: 720,
    height: 960,
    mapTop: 128,
    mapHeight: 632,
    framesPerSecond: 30,
    walkSeconds: 12,
    holdSeconds: 2,
};
