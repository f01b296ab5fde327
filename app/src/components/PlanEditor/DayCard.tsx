import type { Course } from '@yamashiori/core/course/model';
import { figuresBetween } from '@yamashiori/core/plan/dayFigures';
import { DUSK_MARGIN_MIN, type PlanDay, type Timetable } from '@yamashiori/core/plan/timetable';
import { MINUTE_MS } from '@yamashiori/core/time/japanTime';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Card } from '../Card/Card';
import { Figures } from '../Figures/Figures';
import { Row } from '../Layout/Layout';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { StopRow } from './StopRow';
import { stylesheet } from './style';

function SunsetCheck({ day }: { day: PlanDay }) {
    const { t, format } = useWording();
    const spareMin = Math.floor((day.sunsetAt - day.finishAt) / MINUTE_MS);
    const duration = format.duration(Math.abs(spareMin));
    return (
        <Row wrap gap="xs">
            <Tag title={t('planning.editor.sunriseAt', { time: format.clock(day.sunriseAt) })} />
            <Tag title={t('planning.editor.sunsetAt', { time: format.clock(day.sunsetAt) })} />
            {spareMin < 0 ? (
                <Tag tone="danger" title={t('planning.editor.afterSunset', { duration })} />
            ) : (
                <Tag
                    tone={spareMin < DUSK_MARGIN_MIN ? 'warning' : 'good'}
                    title={t('planning.editor.beforeSunset', { duration })}
                />
            )}
        </Row>
    );
}

interface DayCardProps {
    course: Course;
    timetable: Timetable;
    dayIndex: number;
}

export function DayCard({ course, timetable: { days, stops }, dayIndex }: DayCardProps) {
    const { t, format, names } = useWording();
    const styles = useStyles(stylesheet);
    const day = days[dayIndex];
    const { firstIndex, lastIndex, walkingMin, breakMin } = day;
    const { distanceM, gainM, lossM } = useMemo(
        () => figuresBetween(course, firstIndex, lastIndex),
        [course, firstIndex, lastIndex]
    );
    const title =
        days.length === 1
            ? t('planning.editor.timetable')
            : t('planning.editor.day', { day: dayIndex + 1 });
    return (
        <Card testID="day" title={`${title} · ${format.day(day.startAt)}`}>
            <Figures
                figures={[
                    {
                        label: t('planning.editor.total'),
                        value: format.hoursMinutes(walkingMin + breakMin),
                    },
                    { label: t('common.figures.distance'), value: format.distance(distanceM) },
                    { label: t('common.figures.gain'), value: format.height(gainM) },
                    { label: t('common.figures.loss'), value: format.height(lossM) },
                ]}
            />
            <SunsetCheck day={day} />
            <View style={styles.timeline}>
                {stops.slice(firstIndex, lastIndex + 1).map(({ checkpoint }, offset, shown) => {
                    const next = shown.at(offset + 1)?.checkpoint;
                    return (
                        <StopRow
                            key={checkpoint.id}
                            index={firstIndex + offset}
                            place={names.place(checkpoint)}
                            romaji={names.getRomaji(checkpoint)}
                            kind={checkpoint.kind}
                            eleM={checkpoint.eleM}
                            startsDay={offset === 0}
                            breakMin={checkpoint.breakMinutes}
                            nextPlace={next ? names.place(next) : null}
                            walkMin={next?.segMinutes ?? 0}
                        />
                    );
                })}
            </View>
            <Text type="small" color="muted">
                {t('planning.editor.walkingAndBreaks', {
                    walking: format.duration(walkingMin),
                    breaks: format.duration(breakMin),
                })}
            </Text>
            {days.length === 1 && stops.length > 2 && (
                <Text type="label" color="muted">
                    {t('planning.editor.stayHint')}
                </Text>
            )}
        </Card>
    );
}
