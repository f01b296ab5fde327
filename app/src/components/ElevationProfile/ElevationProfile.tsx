import { profileOf, type Profile, type ProfilePoint } from '@yamashiori/core/course/profile';
import { indexAtOrBefore } from '@yamashiori/core/geo/line';
import type { Position } from '@yamashiori/core/geo/point';
import { memo, useMemo, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useWording } from '../../providers/WordingProvider';
import { useColors, useStyles } from '../../theme/useStyles';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { profileShape } from './profileShape';
import { stylesheet } from './style';

interface ChartProps {
    height?: number;
    /** Reports the point under the finger, so that a map can show it. */
    onCursor?(position: Position): void;
}

const MARGIN = 8;

function Chart({ profile, height = 110, onCursor }: ChartProps & { profile: Profile }) {
    const { t, format } = useWording();
    const colors = useColors();
    const styles = useStyles(stylesheet);
    const [width, setWidth] = useState(0);
    const [touched, setTouched] = useState<ProfilePoint | null>(null);
    const cursor = touched && profile.points.includes(touched) ? touched : null;
    const { x, y, skyline, ground } = useMemo(
        () => profileShape(profile, { width, top: MARGIN, bottom: height - MARGIN, base: height }),
        [profile, width, height]
    );
    const figures = {
        distance: format.distance(profile.lengthM),
        lowest: format.height(profile.lowestM),
        highest: format.height(profile.highestM),
    };

    function touch({ nativeEvent }: GestureResponderEvent) {
        const point =
            profile.points[
                indexAtOrBefore(
                    profile.points.map(({ atM }) => x(atM)),
                    nativeEvent.locationX
                )
            ];
        setTouched(point);
        onCursor?.(point.position);
    }

    return (
        <Column gap="xs">
            <Row spread wrap>
                <Text type="label" color="muted">{`${figures.lowest} – ${figures.highest}`}</Text>
                {cursor && (
                    <Text
                        type="tag"
                        color="accent"
                    >{`${format.distance(cursor.atM)} · ${format.height(cursor.eleM)}`}</Text>
                )}
            </Row>
            <View
                accessible
                role="img"
                aria-label={t('common.profile.summary', figures)}
                style={{ height }}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                onStartShouldSetResponder={() => true}
                onResponderGrant={touch}
                onResponderMove={touch}
            >
                <View style={styles.drawing}>
                    <Svg width={width} height={height}>
                        <Path d={ground} fill={colors.progress} fillOpacity={0.25} />
                        <Path
                            d={skyline}
                            fill="none"
                            stroke={colors.progress}
                            strokeWidth={2.5}
                            strokeLinejoin="round"
                        />
                        {cursor && (
                            <>
                                <Line
                                    x1={x(cursor.atM)}
                                    x2={x(cursor.atM)}
                                    y1={0}
                                    y2={height}
                                    stroke={colors.accent}
                                />
                                <Circle
                                    cx={x(cursor.atM)}
                                    cy={y(cursor.eleM)}
                                    r={5}
                                    fill={colors.accent}
                                />
                            </>
                        )}
                    </Svg>
                </View>
            </View>
            <Row spread>
                <Text type="label" color="muted">
                    0
                </Text>
                <Text type="label" color="muted">
                    {figures.distance}
                </Text>
            </Row>
        </Column>
    );
}

/** Takes a course's `line`, or a recorded track's `segments`. */
export const ElevationProfile = memo(function ElevationProfile({
    line,
    segments,
    ...chart
}: ChartProps & { line?: readonly Position[]; segments?: readonly (readonly Position[])[] }) {
    const { t } = useWording();
    const profile = useMemo(() => profileOf(segments ?? [line ?? []]), [line, segments]);
    return profile ? (
        <Chart profile={profile} {...chart} />
    ) : (
        <Text type="small" color="muted">
            {t('common.profile.unknown')}
        </Text>
    );
});
