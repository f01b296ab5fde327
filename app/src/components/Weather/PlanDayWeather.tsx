import { useNavigation } from '@react-navigation/native';
import type { Mountain } from '@yamashiori/core/catalog/model';
import { memo } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { useMountainQuery } from '../../store/catalog.queries';
import { useOutlook } from '../../store/weather.queries';
import { Card } from '../Card/Card';
import { ListRow } from '../ListRow/ListRow';
import { Text } from '../Text/Text';
import { DayForecast } from './DayForecast';
import { Freshness } from './Freshness';

function MountainDay({ mountain, date }: { mountain: Mountain; date: string }) {
    const { navigate } = useNavigation();
    const { t, format } = useWording();
    const { outlook, asking } = useOutlook(mountain);
    if (!outlook) return null;
    const day = outlook.days.find((each) => each.date === date);
    return (
        <Card title={`${t('weather.title')} · ${format.day(date)}`}>
            {day?.forecast && <DayForecast day={day.forecast} summitM={mountain.elevationM} />}
            {day ? (
                <Freshness outlook={outlook} asking={asking} />
            ) : (
                <Text type="small" color="muted">
                    {t('weather.outOfRange')}
                </Text>
            )}
            <ListRow
                icon="weather-partly-cloudy"
                title={t('weather.threeDays')}
                onPress={() => navigate('Weather', { mountainId: mountain.id })}
            />
        </Card>
    );
}

export const PlanDayWeather = memo(function PlanDayWeather({
    mountainId,
    date,
}: {
    mountainId: string;
    date: string;
}) {
    const { currentData: mountain } = useMountainQuery(mountainId);
    return mountain ? <MountainDay mountain={mountain} date={date} /> : null;
});
