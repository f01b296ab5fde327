import type { PropsWithChildren } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useAccessQuery, useBatteryQuery } from '../../store/hike.queries';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Pending } from '../Feedback/Pending';
import { useAction } from '../Feedback/useAction';
import { accessNeeds } from '../Hike/accessNeeds';
import { AlertSettings } from '../Hike/AlertSettings';
import { AllowButton } from '../Hike/AllowButton';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

const ENOUGH_BATTERY = 0.5;
const AFRESH = { refetchOnMountOrArgChange: true };

/** Its children mend the problem, and show only while there is one. */
function Check({
    title,
    problem,
    children,
}: PropsWithChildren<{ title: string; problem: string | null }>) {
    const { t } = useWording();
    return (
        <Column gap="s">
            <Row accessible gap="m">
                <Icon
                    name={problem ? 'alert' : 'check-circle'}
                    color={problem ? 'warning' : 'figure'}
                />
                <Row fill wrap spread gap="xs">
                    <Text>{title}</Text>
                    <Text type="small" color={problem ? 'warning' : 'figure'}>
                        {problem || t('hike.start.ready')}
                    </Text>
                </Row>
            </Row>
            {!!problem && children}
        </Column>
    );
}

function BatteryCheck() {
    const { t } = useWording();
    const openSettings = useAction(useServices().adapters.permissions.openSettings);
    const { level = null, restricted } = useBatteryQuery(undefined, AFRESH).data ?? {};
    if (level === null) return null;
    const problems = [
        level < ENOUGH_BATTERY && t('hike.start.batteryLow'),
        restricted && t('hike.start.restricted'),
    ];
    return (
        <Check
            title={t('hike.start.battery', { percent: Math.round(level * 100) })}
            problem={problems.filter(Boolean).join('\n')}
        >
            {restricted && (
                <Button
                    kind="outline"
                    title={t('hike.access.settings')}
                    onPress={openSettings.run}
                />
            )}
        </Check>
    );
}

export function PhoneCheck() {
    const { t } = useWording();
    const access = useAccessQuery(undefined, AFRESH);
    return (
        <Card title={t('hike.start.phone')}>
            {access.data ? (
                accessNeeds(access.data).map((need) => (
                    <Check
                        key={need.kind}
                        title={t(`hike.access.${need.kind}`)}
                        problem={need.lack && t(`hike.access.${need.lack}`)}
                    >
                        <AllowButton need={need} />
                    </Check>
                ))
            ) : (
                <Pending query={access} />
            )}
            <BatteryCheck />
            <AlertSettings />
        </Card>
    );
}
