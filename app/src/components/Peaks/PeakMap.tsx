import { boundsOf, padBounds } from '@yamashiori/core/geo/bounds';
import { distanceM, type LngLat } from '@yamashiori/core/geo/point';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { useCompletionQuery, usePeakDotsQuery } from '../../store/stats.queries';
import { space } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { Pending } from '../Feedback/Pending';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { BackButton } from '../Screen/BackButton';
import { ScreenFrame } from '../Screen/ScreenFrame';
import { StatusBarBackdrop } from '../Screen/StatusBarBackdrop';
import { Text } from '../Text/Text';
import { TrailMap } from '../TrailMap/TrailMap';
import { describeCompletion } from './CompletionRow';
import { PeakSheet } from './PeakSheet';
import { stylesheet } from './style';

const MARGIN_M = 5000;

/** The mountains that Peaks lists, as dots for those climbed and those left. */
export function PeakMap({ route }: ScreenProps<'PeakMap'>) {
    const styles = useStyles(stylesheet);
    const wording = useWording();
    const { t } = wording;
    const { top } = useSafeAreaInsets();
    const [openId, setOpenId] = useState<string | null>(null);
    const query = usePeakDotsQuery(route.params);
    const { dots = [], count = 0 } = query.data ?? {};
    const list = useCompletionQuery().data?.find(({ id }) => id === route.params.listId);
    const described = list && describeCompletion(list, wording);

    function openNearest(at: LngLat, reachM: number) {
        const [nearest] = dots
            .filter((dot) => distanceM(dot.at, at) <= reachM)
            .sort((a, b) => distanceM(a.at, at) - distanceM(b.at, at));
        if (nearest) setOpenId(nearest.id);
    }

    const legend = (
        <>
            <Row wrap spread>
                <Text type="heading" color="heading" role="heading">
                    {described?.name ?? t('common.tabs.Peaks')}
                </Text>
                <Text type="strong" color="figure">
                    {described?.count}
                </Text>
            </Row>
            <Row wrap gap="l">
                <Row gap="xs">
                    <Icon name="circle" size={16} color="progress" />
                    <Text type="small">{t('achievements.peaks.climbed')}</Text>
                </Row>
                <Row gap="xs">
                    <Icon name="circle-outline" size={16} />
                    <Text type="small">{t('achievements.peaks.left')}</Text>
                </Row>
            </Row>
            {dots.length < count && (
                <Text type="label" color="muted">
                    {t('achievements.peaks.mapPartial')}
                </Text>
            )}
        </>
    );

    return (
        <ScreenFrame footer={legend}>
            <Column fill style={styles.completion}>
                {!query.data && <Pending query={query} />}
                {dots.length > 0 && (
                    <TrailMap
                        bounds={padBounds(boundsOf(dots.map(({ at }) => at)), MARGIN_M)}
                        inset={{ top }}
                        peaks={dots}
                        zoomButtons
                        onPress={openNearest}
                    />
                )}
            </Column>
            <StatusBarBackdrop />
            <Column style={[styles.back, { top: top + space.m }]}>
                <BackButton />
            </Column>
            {openId && <PeakSheet mountainId={openId} onClose={() => setOpenId(null)} />}
        </ScreenFrame>
    );
}
