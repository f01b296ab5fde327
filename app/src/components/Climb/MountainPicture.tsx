import type { Profile } from '@yamashiori/core/course/profile';
import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { LANDSCAPES } from '../../theme/landscapes';
import { profileShape } from '../ElevationProfile/profileShape';
import { PICTURE } from './style';

/** A climb of this much fills the picture's height. */
const TALLEST_CLIMB_M = 1600;

/** A mountain drawn from the profile of its usual course, with a paler echo of it behind. */
export function MountainPicture({ profile }: { profile: Profile }) {
    const id = useId();
    const { width, height } = PICTURE;
    const { sky, crest, slope, foot } =
        LANDSCAPES.find(({ aboveM }) => profile.highestM >= aboveM) ?? LANDSCAPES[0];
    const stature = Math.min(1, (profile.highestM - profile.lowestM) / TALLEST_CLIMB_M);
    const { ground } = profileShape(profile, {
        width,
        top: height * (0.5 - 0.34 * stature),
        bottom: height * 0.9,
        base: height,
    });
    return (
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
            <Defs>
                <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset="0" stopColor={sky[0]} />
                    <Stop offset="1" stopColor={sky[1]} />
                </LinearGradient>
                <LinearGradient id={`${id}ground`} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset="0" stopColor={crest} />
                    <Stop offset="0.4" stopColor={slope} />
                    <Stop offset="1" stopColor={foot} />
                </LinearGradient>
            </Defs>
            <Rect width={width} height={height} fill={`url(#${id}sky)`} />
            {[-0.2, 0.5].map((shift) => (
                <Path
                    key={shift}
                    d={ground}
                    fill={foot}
                    fillOpacity={0.18}
                    transform={`translate(${shift * width} ${height * 0.3}) scale(0.7)`}
                />
            ))}
            <Path d={ground} fill={`url(#${id}ground)`} />
        </Svg>
    );
}
