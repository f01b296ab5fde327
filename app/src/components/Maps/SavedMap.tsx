import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { useReadyAreasQuery } from '../../store/maps.queries';
import { size, space } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { Card } from '../Card/Card';
import { Column, Row } from '../Layout/Layout';
import { BackButton } from '../Screen/BackButton';
import { StatusBarBackdrop } from '../Screen/StatusBarBackdrop';
import { Text } from '../Text/Text';
import { TrailMap } from '../TrailMap/TrailMap';
import { areaWords } from './areaWords';
import { stylesheet } from './style';

/** A downloaded area within its outline, so that the hiker can check it before setting out. */
export function SavedMap({ route }: ScreenProps<'SavedMap'>) {
    const styles = useStyles(stylesheet);
    const words = areaWords(useWording());
    const { top, bottom } = useSafeAreaInsets();
    const area = useReadyAreasQuery().data?.find(({ id }) => id === route.params.areaId);
    const boxes = useMemo(() => area && [area.bbox], [area]);
    return (
        <Column fill>
            {area && (
                <TrailMap
                    bounds={area.bbox}
                    boxes={boxes}
                    inset={{ top: top + size.square, bottom }}
                    emphasiseTrails
                    zoomButtons
                />
            )}
            <StatusBarBackdrop />
            <Row style={[styles.topBar, { top: top + space.m }]}>
                <BackButton />
                {area && (
                    <Card style={styles.nameplate}>
                        <Text type="heading" role="heading" numberOfLines={1}>
                            {words.name(area)}
                        </Text>
                    </Card>
                )}
            </Row>
        </Column>
    );
}
