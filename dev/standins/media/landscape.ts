const PHOTO_SIZE = { width: 1200, height: 900 };

/** Sky at the top, sky at the horizon, and the nearest ridge. */
const LIGHTS = [
    ['#3D5A98', '#FBC78F', '#22304A'],
    ['#2F7FD1', '#D5ECF7', '#17452F'],
    ['#1462B8', '#BFE1F5', '#2C3F52'],
    ['#6C9BC4', '#F6E7C8', '#6B3418'],
    ['#5B4B8A', '#F5A583', '#2A2038'],
];
const RIDGES = 5;

/** Ranges of mountains fading into haze, as SVG. The same seed gives the same picture. */
export function landscapeSvg(seed: number): string {
    const { width, height } = PHOTO_SIZE;
    const [zenith, horizon, ground] = LIGHTS[seed % LIGHTS.length];
    const ridges = Array.from({ length: RIDGES }, (_, ridge) => {
        const points = Array.from({ length: 121 }, (_, step) => {
            let y = height * (0.3 + ridge * 0.11);
            for (let octave = 1; octave < 20; octave *= 2.1) {
                const phase = (step / 42) * octave + seed * 1.7 * octave + ridge * 2.3;
                y += (Math.abs(Math.sin(phase)) * (120 - ridge * 10)) / octave;
            }
            return `${step * 10},${y.toFixed(0)}`;
        });
        const shape = `points="0,${height} ${points.join(' ')} ${width},${height}"`;
        const depth = (ridge + 1.4) / (RIDGES + 0.4);
        return `<polygon ${shape} fill="${horizon}"/><polygon ${shape} fill="${zenith}" opacity=".4"/>
            <polygon ${shape} fill="${ground}" opacity="${depth * depth}"/>`;
    });
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
        <linearGradient id="sky" x2="0" y2=".55">
            <stop stop-color="${zenith}"/><stop offset="1" stop-color="${horizon}"/>
        </linearGradient>
        <rect width="${width}" height="${height}" fill="url(#sky)"/>
        <circle cx="${300 + ((seed * 173) % 600)}" cy="${190 + ((seed * 61) % 120)}" r="38" fill="#FFF8E6"/>
        ${ridges.join('')}
    </svg>`;
}
