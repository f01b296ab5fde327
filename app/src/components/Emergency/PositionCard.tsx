import { lngLatOf } from '@yamashiori/core/geo/point';
import { decimalDegrees, sexagesimal } from '@yamashiori/core/guidance/coordinates';
import type { Fix } from '@yamashiori/core/guidance/fix';
import { MINUTE_MS } from '@yamashiori/core/time/japanTime';
import { toPlainText } from '../../locales/quantities';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { directionOf } from '../../services/hike/alertWording';
import { useNearestNameQuery } from '../../store/hike.queries';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { useAction } from '../Feedback/useAction';
import { Figures } from '../Figures/Figures';
import { nearDistance } from '../Hike/nearDistance';
import { useNow } from '../Hike/useNow';
import { Column } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import { Text } from '../Text/Text';

const STALE_MS = 2 * MINUTE_MS;

export function PositionCard({ fix }: { fix: Fix }) {
    const { documents } = useServices().adapters;
    const wording = useWording();
    const { t, format } = wording;
    const now = useNow(STALE_MS / 4);
    const nearest = useNearestNameQuery(lngLatOf(fix)).data;

    const angles = (['latitude', 'longitude'] as const).map((axis) => {
        const { sign, ...parts } = sexagesimal(axis === 'latitude' ? fix.lat : fix.lon);
        return t(`hike.emergency.${axis}.${sign}`, parts);
    });
    const near =
        nearest &&
        t('hike.emergency.near', {
            name: nearest.name,
            direction: directionOf(wording, nearest.bearingDeg),
            distance: nearDistance(wording, nearest.awayM),
        });
    const figures = [
        { label: t('common.figures.height'), value: format.height(fix.eleM) },
        { label: t('hike.emergency.accuracy'), value: format.height(fix.accuracyM) },
        { label: t('hike.emergency.measured'), value: format.clock(fix.at) },
    ];
    const lines = [
        `${t('hike.emergency.message')} ${format.date(fix.at)}`,
        decimalDegrees(fix),
        angles.join(' '),
        near,
        ...figures.map(({ label, value }) => `${label} ${value}`),
    ];
    const share = useAction(() =>
        documents.shareText(toPlainText(lines.filter(Boolean).join('\n')))
    );

    return (
        <Card title={t('hike.emergency.position')}>
            {now - fix.at > STALE_MS && (
                <Notice
                    tone="warning"
                    message={t('hike.emergency.stale', { age: format.age(fix.at, now) })}
                />
            )}
            <Text selectable type="section" role={undefined}>
                {angles.join('\n')}
            </Text>
            <Column>
                <Text selectable type="figure">
                    {decimalDegrees(fix)}
                </Text>
                <Text type="label" color="muted">
                    {t('hike.emergency.decimal')}
                </Text>
            </Column>
            {nearest && (
                <Column>
                    <Text type="strong">{near}</Text>
                    {!!nearest.reading && (
                        <Text type="label" color="muted">
                            {nearest.reading}
                        </Text>
                    )}
                </Column>
            )}
            <Figures figures={figures} />
            <Button
                gloved
                kind="outline"
                icon="share-variant"
                title={t('hike.emergency.share')}
                onPress={share.run}
            />
        </Card>
    );
}
