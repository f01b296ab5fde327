import type { Landmark } from '@yamashiori/core/course/landmark';
import type { Course } from '@yamashiori/core/course/model';
import { boundsAround, boundsOf, type LngLatBounds } from '@yamashiori/core/geo/bounds';
import { lngLatOf } from '@yamashiori/core/geo/point';
import { retrace } from '@yamashiori/core/routing/sketch';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useServices } from '../../providers/ServicesProvider';
import { FixedTextSize, useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { useColors, useStyles } from '../../theme/useStyles';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { Chip } from '../Chip/Chip';
import { showToast } from '../Feedback/Toasts';
import { useAction } from '../Feedback/useAction';
import { Row } from '../Layout/Layout';
import { LeaveGuard } from '../Sheet/LeaveGuard';
import { Text } from '../Text/Text';
import { MapScreen } from '../TrailSearch/MapScreen';
import { useOpeningView } from '../TrailSearch/useOpeningView';
import { ImportGpxButton } from './ImportGpxButton';
import { SketchSummary } from './SketchSummary';
import { StopPicker } from './StopPicker';
import { stylesheet } from './style';
import { useSketch, type End } from './useSketch';

/** Constant, so that the map does not shift under the finger as the panel fills. */
const PANEL_HEIGHT = 252;
const STOP_RADIUS_M = 2000;
/** The map and the last step are drawn first. */
const PREPARE_AFTER_MS = 250;

function aboveButtons([west, south, east, north]: LngLatBounds): LngLatBounds {
    return [west, south - (north - south) / 4, east, north];
}

export function CourseBuilder({ route, navigation }: ScreenProps<'CourseBuilder'>) {
    const { mountainId, start, end } = route.params ?? {};
    const styles = useStyles(stylesheet);
    const colors = useColors();
    const { t } = useWording();
    const { courseBuilder, draftPlan } = useServices();
    const { sketch, course, busy, canUndo, change, choose, undo } = useSketch({ start, end });
    const opening = useOpeningView(mountainId, start ?? end);
    const [moved, setMoved] = useState<LngLatBounds | null>(null);
    const [picking, setPicking] = useState<End | null>(null);
    const [planned, setPlanned] = useState<Course | null>(null);
    const bounds = moved ?? opening?.bounds;
    const tip = sketch.goal ?? sketch.stops[sketch.stops.length - 1];

    const [lon, lat] = tip?.position ?? opening?.centre ?? [];
    useEffect(() => {
        if (lon === undefined || lat === undefined) return;
        // If this fails, so does the next tap, which says why.
        const prepare = () => courseBuilder.prepare([lon, lat]).catch(() => undefined);
        const timer = setTimeout(prepare, PREPARE_AFTER_MS);
        return () => clearTimeout(timer);
    }, [courseBuilder, lon, lat]);

    async function pick(which: End, landmark: Landmark) {
        const next = await choose(which, landmark);
        if (next?.course) setMoved(aboveButtons(boundsOf(next.course.line)));
        else if (next) setMoved(boundsAround(lngLatOf(landmark), STOP_RADIUS_M));
    }

    async function goBack() {
        if ((await change(courseBuilder.goBack)) && !retrace(sketch))
            showToast(t('trails.builder.goBackOneWay'));
    }

    const plan = useAction(async (built: Course) => {
        if ((await draftPlan.current())?.course.id !== built.id) await draftPlan.begin(built);
        setPlanned(built);
        navigation.navigate('PlanEditor');
    });

    const buttons = (
        <Row style={styles.mapButtons}>
            {course?.shape === 'traverse' && (
                <FixedTextSize>
                    <Chip
                        icon="arrow-u-left-bottom"
                        title={t('trails.builder.goBack')}
                        onPress={goBack}
                    />
                </FixedTextSize>
            )}
            <IconButton
                icon="undo"
                label={t('trails.builder.undo')}
                disabled={!canUndo}
                onPress={undo}
            />
        </Row>
    );

    return (
        <>
            <MapScreen
                map={
                    bounds
                        ? {
                              bounds,
                              buttons,
                              route: course ?? undefined,
                              cursor: tip?.position,
                              onPress: (at, reachM) =>
                                  change((now) => courseBuilder.tap(now, at, reachM)),
                          }
                        : null
                }
                bar={
                    <>
                        <Row style={styles.title}>
                            <FixedTextSize>
                                <Text
                                    type="heading"
                                    role="heading"
                                    numberOfLines={1}
                                    style={styles.titleText}
                                >
                                    {t('trails.builder.title')}
                                </Text>
                            </FixedTextSize>
                            {busy && (
                                <ActivityIndicator
                                    aria-label={t('trails.builder.routing')}
                                    color={colors.progress}
                                />
                            )}
                        </Row>
                        <ImportGpxButton />
                    </>
                }
                panelSize={{ height: PANEL_HEIGHT }}
                footer={
                    <Button
                        title={t('climb.plan')}
                        disabled={!course || busy}
                        busy={plan.busy}
                        onPress={() => course && plan.run(course)}
                    />
                }
            >
                <SketchSummary sketch={sketch} course={course} onPick={setPicking} />
            </MapScreen>
            {picking && (
                <StopPicker
                    end={picking}
                    near={(mountainId && !course ? null : tip?.position) ?? opening?.centre}
                    onPick={(landmark) => pick(picking, landmark)}
                    onClose={() => setPicking(null)}
                />
            )}
            <LeaveGuard unsaved={course !== null && course !== planned} />
        </>
    );
}
