import type { Mountain } from '@yamashiori/core/catalog/model';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { useMountainQuery } from '../../store/catalog.queries';
import { useOutlook } from '../../store/weather.queries';
import { IconButton } from '../Button/IconButton';
import { Pending } from '../Feedback/Pending';
import { Screen } from '../Screen/Screen';
import { Text } from '../Text/Text';
import { DayCard } from './DayCard';
import { Freshness } from './Freshness';

const DAY_TITLES = ['weather.days.today', 'weather.days.tomorrow', 'weather.days.third'] as const;

function MountainWeather({ mountain }: { mountain: Mountain }) {
    const { t, names, format } = useWording();
    const { outlook, asking, query } = useOutlook(mountain);
    return (
        <Screen
            title={t('weather.title')}
            actions={
                <IconButton
                    icon="refresh"
                    label={t('weather.refresh')}
                    disabled={asking}
                    onPress={query.refetch}
                />
            }
        >
            <Text
                type="heading"
                color="heading"
            >{`${names.mountain(mountain)} · ${format.height(mountain.elevationM)}`}</Text>
            {outlook ? <Freshness outlook={outlook} asking={asking} /> : <Pending query={query} />}
            {outlook?.days.map((day, index) => (
                <DayCard
                    key={day.date}
                    title={t(DAY_TITLES[index])}
                    day={day}
                    summitM={mountain.elevationM}
                />
            ))}
            <Text type="label" color="muted">
                {t('weather.credit')}
            </Text>
        </Screen>
    );
}

export function Weather({ route }: ScreenProps<'Weather'>) {
    const { t } = useWording();
    const query = useMountainQuery(route.params.mountainId);
    if (query.currentData) return <MountainWeather mountain={query.currentData} />;
    return (
        <Screen title={t('weather.title')}>
            <Pending query={query} />
        </Screen>
    );
}
