import type { HikeFacts } from '@yamashiori/core/record/facts';
import { OUTLINE_SIZE } from '@yamashiori/core/track/outline';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useWording } from '../../providers/WordingProvider';
import { useColors, useStyles } from '../../theme/useStyles';
import { Figures } from '../Figures/Figures';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { stylesheet, THUMBNAIL } from './style';
import { useLargeText } from './useLargeText';

const MARGIN = 22;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${OUTLINE_SIZE + 2 * MARGIN} ${OUTLINE_SIZE + 2 * MARGIN}`;

function Thumbnail({ outline }: { outline: string }) {
    const styles = useStyles(stylesheet);
    const colors = useColors();
    return (
        <View aria-hidden style={styles.thumbnail}>
            {outline ? (
                <Svg width={THUMBNAIL} height={THUMBNAIL} viewBox={VIEW_BOX}>
                    <Path
                        d={outline}
                        fill="none"
                        stroke={colors.activeTab}
                        strokeWidth={5}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    />
                </Svg>
            ) : (
                <Icon name="image-filter-hdr" size={34} color="activeTab" />
            )}
        </View>
    );
}

type Effort = Pick<HikeFacts, 'movingMin' | 'distanceM' | 'gainM' | 'lossM'>;

/** Nothing at all for a hike of which no figure is known. */
export function HikeFigures({ facts: { movingMin, distanceM, gainM, lossM } }: { facts: Effort }) {
    const { t, format } = useWording();
    if ((movingMin ?? distanceM ?? gainM ?? lossM) === null) return null;
    return (
        <Figures
            figures={[
                { label: t('common.figures.movingTime'), value: format.hoursMinutes(movingMin) },
                { label: t('common.figures.distance'), value: format.distance(distanceM) },
                { label: t('common.figures.gain'), value: format.height(gainM) },
                { label: t('common.figures.loss'), value: format.height(lossM) },
            ]}
        />
    );
}

interface HikeSummaryProps {
    facts: Effort & Pick<HikeFacts, 'name' | 'mountains'> & { date: string | null };
    outline: string;
    tag?: ReactNode;
}

/** A hike as a list shows it: its shape, day, name and figures. */
export function HikeSummary({ facts, outline, tag }: HikeSummaryProps) {
    const { format, names } = useWording();
    const isLarge = useLargeText();
    const title = names.record(facts);
    const mountains = names.list([...new Set(facts.mountains.map(names.mountain))]);
    return (
        <>
            <Row gap="m">
                {!isLarge && <Thumbnail outline={outline} />}
                <Column fill>
                    <Row wrap spread>
                        {facts.date !== null && (
                            <Text type="small" color="muted">
                                {format.date(facts.date)}
                            </Text>
                        )}
                        {tag}
                    </Row>
                    <Text type="heading" numberOfLines={isLarge ? undefined : 2}>
                        {title}
                    </Text>
                    {!title.includes(mountains) && (
                        <Text type="small" color="muted">
                            {mountains}
                        </Text>
                    )}
                </Column>
            </Row>
            <HikeFigures facts={facts} />
        </>
    );
}
