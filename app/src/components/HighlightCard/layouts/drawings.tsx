import type { Profile } from '@yamashiori/core/course/profile';
import type { Size } from '@yamashiori/core/tiles/mercator';
import type { Pixel } from '@yamashiori/core/timelapse/scene';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { OUTLINE_SIDE } from '../../../services/media/routePicture';
import { pictureColors as colors } from '../../../theme/pictureColors';
import { profileShape } from '../../ElevationProfile/profileShape';
import { CARD, styles } from './style';

export const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const TWO_PEAKS = 'm0 14 9-14 5.2 8.1 2.8-4.1 7 10z';

export const pathOf = (lines: readonly (readonly Pixel[])[]) =>
    lines
        .map((line) => `M${line.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
        .join('');

export function Emblem({ color }: { color: string }) {
    return (
        <Svg width={24} height={14}>
            <Path d={TWO_PEAKS} fill={color} />
        </Svg>
    );
}

/** A shiori: the ribbon that hangs from the top of a page. */
export function Bookmark() {
    return (
        <View style={styles.bookmark}>
            <Svg width={36} height={66}>
                <Path d="M0 0h36v66L18 54 0 66z" fill={colors.route} />
                <Path d={`M6 26${TWO_PEAKS}`} fill={colors.light} />
            </Svg>
        </View>
    );
}

/** The elevation profile as a ridge along the foot of the card. */
export function Ridge({
    profile,
    height,
    color,
}: {
    profile: Profile | null;
    height: number;
    color: string;
}) {
    if (!profile) return null;
    const { width } = CARD;
    const { ground } = profileShape(profile, { width, top: 1, bottom: height * 0.8, base: height });
    return (
        <View style={styles.atFoot}>
            <Svg width={width} height={height}>
                <Path d={ground} fill={color} />
            </Svg>
        </View>
    );
}

export function Outline({ lines, side }: { lines: Pixel[][]; side: number }) {
    const strokeWidth = (2 * OUTLINE_SIDE) / side;
    const box = OUTLINE_SIDE + 2 * strokeWidth;
    return (
        <View style={styles.outline}>
            <Svg
                width={side}
                height={side}
                viewBox={`${-strokeWidth} ${-strokeWidth} ${box} ${box}`}
            >
                <Path d={pathOf(lines)} {...LINE} stroke={colors.light} strokeWidth={strokeWidth} />
            </Svg>
        </View>
    );
}

const SHADE = [
    [0, 0.75],
    [0.22, 0.6],
    [0.36, 0],
    [0.52, 0],
    [1, 0.85],
];

/** Darkens a photo's top and foot, so that white text stays legible on snow and sky. */
export function Shade() {
    return (
        <View style={styles.over}>
            <Svg {...CARD}>
                <Defs>
                    <LinearGradient id="card-shade" x1="0" y1="0" x2="0" y2="1">
                        {SHADE.map(([offset, opacity]) => (
                            <Stop
                                key={offset}
                                offset={offset}
                                stopColor={colors.night}
                                stopOpacity={opacity}
                            />
                        ))}
                    </LinearGradient>
                </Defs>
                <Rect {...CARD} fill="url(#card-shade)" />
            </Svg>
        </View>
    );
}

const RANGES = [
    ['M0 260l52-44 34 20 72-84 50 62 30-18 62 52 60-34V450H0z', colors.mint, 0.45],
    ['M0 286l70 22 66-52 58 44 72-38 94 66V450H0z', colors.teal, 1],
    ['M0 372l88-46 84 36 70-24 118 40V450H0z', colors.deep, 1],
] as const;

/** Artwork for the place of a photo or a map that the hike does not have. */
export function Scenery(size: Size) {
    return (
        <Svg
            {...size}
            viewBox={`0 0 ${CARD.width} ${CARD.height}`}
            preserveAspectRatio="xMidYMid slice"
        >
            <Rect {...CARD} fill={colors.deepRaised} />
            <Circle cx={282} cy={150} r={22} fill={colors.paper} />
            {RANGES.map(([d, fill, opacity]) => (
                <Path key={d} d={d} fill={fill} opacity={opacity} />
            ))}
        </Svg>
    );
}
