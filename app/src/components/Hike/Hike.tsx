import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { HikeView } from '../../services/hike/hikeView';
import { useHikeQuery } from '../../store/hike.queries';
import { size, space } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { EmptyState } from '../Feedback/EmptyState';
import { Pending } from '../Feedback/Pending';
import { Notice } from '../Notice/Notice';
import { Screen } from '../Screen/Screen';
import { StatusBarBackdrop } from '../Screen/StatusBarBackdrop';
import { Actions } from './Actions';
import { Concern } from './Concern';
import { HikeMap } from './HikeMap';
import { HikeSheet, type SheetName } from './HikeSheet';
import { NextStop } from './NextStop';
import { PhoneTrouble } from './PhoneTrouble';
import { Readings } from './Readings';
import { stylesheet } from './style';
import { TopBar } from './TopBar';

const CLOCK_TICK_MS = 20_000;

function HikeUnderWay({ hike }: { hike: HikeView }) {
    const styles = useStyles(stylesheet);
    const { passTime } = useServices().hike;
    const { t } = useWording();
    const { top, bottom } = useSafeAreaInsets();
    const [sheet, setSheet] = useState<SheetName | null>(null);
    const [dockHeight, setDockHeight] = useState(0);
    useEffect(() => {
        const timer = setInterval(passTime, CLOCK_TICK_MS);
        return () => clearInterval(timer);
    }, [passTime]);

    const readings = useRef<ScrollView>(null);
    const mostUrgent = hike.concerns[0]?.type;
    useEffect(() => void readings.current?.scrollTo({ y: 0 }), [mostUrgent]);

    return (
        <View style={styles.page}>
            <View style={styles.map}>
                <HikeMap hike={hike} inset={{ top: top + size.gloved, bottom: dockHeight }} />
            </View>
            <StatusBarBackdrop />
            <TopBar hike={hike} onMore={() => setSheet('more')} />
            <View
                style={[styles.dock, { paddingBottom: bottom + space.m }]}
                onLayout={({ nativeEvent }) => setDockHeight(nativeEvent.layout.height)}
            >
                <ScrollView ref={readings} contentContainerStyle={styles.readings}>
                    {hike.concerns.map((event) => (
                        <Concern key={event.type} event={event} hike={hike} onOpen={setSheet} />
                    ))}
                    <PhoneTrouble hike={hike} />
                    {hike.guidance.pause?.kind === 'night' && (
                        <Notice
                            icon="weather-night"
                            title={t('hike.status.night')}
                            message={t('hike.night.detail')}
                        />
                    )}
                    <NextStop hike={hike} onPress={() => setSheet('times')} />
                    <Readings hike={hike} onFinish={() => setSheet('finish')} />
                </ScrollView>
                <Actions hike={hike} onMemo={() => setSheet('memo')} />
            </View>
            {sheet && <HikeSheet name={sheet} hike={hike} onOpen={setSheet} />}
        </View>
    );
}

export function Hike() {
    const { t } = useWording();
    const query = useHikeQuery(undefined, { refetchOnMountOrArgChange: true });
    if (query.data) return <HikeUnderWay hike={query.data} />;
    return (
        <Screen title={t('common.untitledHike')}>
            {query.data === null && !query.isFetching ? (
                <EmptyState
                    icon="hiking"
                    title={t('hike.none.title')}
                    advice={t('hike.none.advice')}
                />
            ) : (
                <Pending query={query} />
            )}
        </Screen>
    );
}
