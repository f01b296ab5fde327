import type { Passage } from '@yamashiori/core/record/model';
import { MINUTE_MS } from '@yamashiori/core/time/japanTime';
import { Fragment } from 'react';
import { useWording, useTextScale } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Card } from '../Card/Card';
import { Column, Row } from '../Layout/Layout';
import { useLargeText } from '../Records/useLargeText';
import { Romaji } from '../Romaji/Romaji';
import { Text } from '../Text/Text';
import { findDayHeadings } from './dayHeadings';
import { stylesheet } from './style';

const CLOCK_WIDTH = 46;

function PassageRow({ passage, clockWidth }: { passage: Passage; clockWidth: number }) {
    const { t, format, names } = useWording();
    const styles = useStyles(stylesheet);
    const isLarge = useLargeText();
    const { plannedAt, at } = passage;
    // Between the minutes as they are shown, so that the row adds up.
    const lateMin =
        at === null || plannedAt === null
            ? null
            : Math.floor(at / MINUTE_MS) - Math.floor(plannedAt / MINUTE_MS);
    const clock = [styles.clock, { minWidth: clockWidth }];

    function verdict() {
        if (at === null) return t('logbook.detail.skipped');
        if (lateMin === null) return '';
        if (lateMin === 0) return t('logbook.detail.onTime');
        const duration = format.duration(Math.abs(lateMin));
        return t(lateMin > 0 ? 'logbook.detail.late' : 'logbook.detail.early', { duration });
    }

    const spoken = [
        names.place(passage),
        t('logbook.detail.planned'),
        format.clock(plannedAt),
        t('logbook.detail.actual'),
        format.clock(at),
        verdict(),
    ];
    return (
        <Row
            wrap={isLarge}
            accessible
            role="group"
            aria-label={spoken.join(' ')}
            style={styles.ruled}
        >
            <Column fill={!isLarge} style={isLarge && styles.wholeLine}>
                <Text>{names.place(passage)}</Text>
                <Romaji text={names.getRomaji(passage)} />
                <Text type="label" color={(lateMin ?? 0) > 0 ? 'warning' : 'muted'}>
                    {verdict()}
                </Text>
            </Column>
            <Text type="small" color="muted" style={clock}>
                {format.clock(plannedAt)}
            </Text>
            <Text type="small" color="figure" style={clock}>
                {format.clock(at)}
            </Text>
        </Row>
    );
}

export function PassagesCard({ passages }: { passages: Passage[] }) {
    const { t, format } = useWording();
    const dayHeadings = findDayHeadings(passages);
    const styles = useStyles(stylesheet);
    const clockWidth = CLOCK_WIDTH * useTextScale();
    return (
        <Card title={t('logbook.detail.passages')}>
            <Column gap="s">
                <Row aria-hidden>
                    <Column fill />
                    {(['planned', 'actual'] as const).map((column) => (
                        <Text
                            key={column}
                            type="label"
                            color="muted"
                            style={[styles.clock, { minWidth: clockWidth }]}
                        >
                            {t(`logbook.detail.${column}`)}
                        </Text>
                    ))}
                </Row>
                {passages.map((passage, index) => (
                    <Fragment key={index}>
                        {dayHeadings[index] !== null && (
                            <Text type="strong" color="heading">
                                {format.day(dayHeadings[index])}
                            </Text>
                        )}
                        <PassageRow passage={passage} clockWidth={clockWidth} />
                    </Fragment>
                ))}
            </Column>
        </Card>
    );
}
