import { Linking } from 'react-native';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useAccessQuery, useHikeQuery } from '../../store/hike.queries';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Pending } from '../Feedback/Pending';
import { useAction } from '../Feedback/useAction';
import { accessNeeds } from '../Hike/accessNeeds';
import { AllowButton } from '../Hike/AllowButton';
import { useSensor } from '../Hike/useSensor';
import { Row } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import { Screen } from '../Screen/Screen';
import { Text } from '../Text/Text';
import { PositionCard } from './PositionCard';

const EMERGENCY_NUMBERS = [
    ['110', 'police'],
    ['119', 'ambulance'],
] as const;

export function Emergency() {
    const { t } = useWording();
    const access = useAccessQuery(undefined, { refetchOnMountOrArgChange: true }).data;
    const location = access && accessNeeds(access)[0];
    const lastOfHike = useHikeQuery().data?.guidance.fix;
    const fix = useSensor(useServices().adapters.positions.watch) ?? lastOfHike;
    const call = useAction((number: string) => Linking.openURL(`tel:${number}`));
    return (
        <Screen
            title={t('hike.emergency.title')}
            footer={
                <Row>
                    {EMERGENCY_NUMBERS.map(([number, service]) => (
                        <Button
                            key={number}
                            gloved
                            grow
                            title={t(`hike.emergency.${service}Short`)}
                            label={t(`hike.emergency.${service}`)}
                            onPress={() => call.run(number)}
                        />
                    ))}
                </Row>
            }
        >
            {location?.lack && (
                <Notice
                    tone="danger"
                    title={t('hike.access.location')}
                    message={t(`hike.access.${location.lack}`)}
                >
                    <AllowButton need={location} />
                </Notice>
            )}
            {fix && <PositionCard fix={fix} />}
            {!fix && !location?.lack && (
                <Card title={t('hike.emergency.position')}>
                    <Text>{t('hike.emergency.locating')}</Text>
                    <Pending />
                </Card>
            )}
            <Notice message={t('hike.emergency.advice')} />
        </Screen>
    );
}
