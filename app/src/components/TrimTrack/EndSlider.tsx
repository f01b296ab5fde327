import type { TrackPoint } from '@yamashiori/core/track/model';
import type { TrackRange } from '@yamashiori/core/track/trim';
import { useState } from 'react';
import { View } from 'react-native';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { IconButton } from '../Button/IconButton';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

interface EndSliderProps {
    end: 'start' | 'end';
    points: TrackPoint[];
    range: TrackRange;
    /** Called when the finger lifts: measuring a long track on every move would stutter. */
    onChange(range: TrackRange): void;
}

const NUDGES = 400;

/** Moves one end of the part to keep, by dragging or a nudge at a time. */
export function EndSlider({ end, points, range, onChange }: EndSliderProps) {
    const { t, format } = useWording();
    const styles = useStyles(stylesheet);
    const [width, setWidth] = useState(1);
    const [drag, setDrag] = useState<{ left: number; x: number } | null>(null);
    const lastIndex = points.length - 1;
    const side = end === 'start' ? 0 : 1;

    const movedTo = (index: number): TrackRange =>
        end === 'start'
            ? [Math.max(0, Math.min(index, range[1] - 1)), range[1]]
            : [range[0], Math.min(lastIndex, Math.max(index, range[0] + 1))];
    const shown = drag ? movedTo(Math.round(((drag.x - drag.left) / width) * lastIndex)) : range;
    const nudge = (steps: number) =>
        onChange(movedTo(range[side] + steps * Math.ceil(lastIndex / NUDGES)));
    const percent = (index: number) => `${(index / lastIndex) * 100}%` as const;
    const label = t(`logbook.trim.${end}`);
    const at = points[shown[side]].t;
    const value =
        at === null
            ? `${Math.round((shown[side] / lastIndex) * 100)}%`
            : `${format.day(at)} ${format.clock(at)}`;

    function drop() {
        onChange(shown);
        setDrag(null);
    }

    return (
        <Column>
            <Row spread wrap>
                <Text type="small" color="muted">
                    {label}
                </Text>
                <Text type="strong">{value}</Text>
            </Row>
            <Row gap="xs">
                <IconButton
                    plain
                    icon="minus"
                    label={t('logbook.trim.earlier', { end: label })}
                    onPress={() => nudge(-1)}
                />
                <View
                    accessible
                    role="slider"
                    aria-label={label}
                    aria-valuemin={0}
                    aria-valuemax={lastIndex}
                    aria-valuenow={shown[side]}
                    aria-valuetext={value}
                    accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
                    onAccessibilityAction={({ nativeEvent }) =>
                        nudge(nativeEvent.actionName === 'increment' ? 1 : -1)
                    }
                    style={styles.slider}
                    onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                    onStartShouldSetResponder={() => true}
                    onResponderTerminationRequest={() => false}
                    onResponderGrant={({ nativeEvent: { pageX, locationX } }) =>
                        setDrag({ left: pageX - locationX, x: pageX })
                    }
                    onResponderMove={({ nativeEvent: { pageX } }) =>
                        setDrag((held) => held && { ...held, x: pageX })
                    }
                    onResponderRelease={drop}
                    onResponderTerminate={drop}
                >
                    <View style={styles.rail}>
                        <View
                            style={[
                                styles.kept,
                                { left: percent(shown[0]), width: percent(shown[1] - shown[0]) },
                            ]}
                        />
                        <View style={[styles.thumb, { left: percent(shown[side]) }]} />
                    </View>
                </View>
                <IconButton
                    plain
                    icon="plus"
                    label={t('logbook.trim.later', { end: label })}
                    onPress={() => nudge(1)}
                />
            </Row>
        </Column>
    );
}
