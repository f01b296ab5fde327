const SAMPLE_RATE = 16_000;
const SAMPLES_PER_BEEP = SAMPLE_RATE * 0.3;
const HEADER_BYTES = 44;

/** A WAV file (8-bit, mono) with one beep for each pitch. */
export function beeps(pitchesHz: number[]): Uint8Array {
    const samples = pitchesHz.length * SAMPLES_PER_BEEP;
    const bytes = new Uint8Array(HEADER_BYTES + samples);
    bytes.set(new TextEncoder().encode(`RIFF    WAVEfmt ${' '.repeat(20)}data`));
    const words = new Uint32Array(bytes.buffer, 0, HEADER_BYTES / 4);
    words[1] = bytes.length - 8;
    words.set([16, 0x0001_0001, SAMPLE_RATE, SAMPLE_RATE, 0x0008_0001], 4);
    words[10] = samples;
    for (let i = 0; i < samples; i++) {
        const beep = i / SAMPLES_PER_BEEP;
        const swell = Math.min(1, 4 * Math.sin(Math.PI * (beep % 1)));
        const wave = Math.sin((2 * Math.PI * pitchesHz[Math.floor(beep)] * i) / SAMPLE_RATE);
        bytes[HEADER_BYTES + i] = Math.round(128 + 120 * swell * wave);
    }
    return bytes;
}
