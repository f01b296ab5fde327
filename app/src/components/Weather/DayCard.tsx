import { RAIN_SLOT_HOURS, type WeatherDay } from '@yamashiori/core/weather/model';
import { View } from 'react-native';
import { useWording } from '../../providers/WordingProvider';
import type { OutlookDay } from '../../services/weather/weather.service';
import { useStyles } from '../../theme/useStyles';
import { Card } from '../Card/Card';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { DayForecast } from './DayForecast';
import { stylesheet } from './style';

function RainSlots({ chances }: { chances: WeatherDay['sixHourPrecipProb'] }) {
    const styles = useStyles(stylesheet);
    const { t, format } = useWording();
    if (chances.every((chance) => chance === null)) return null;
    return (
        <Row wrap gap="xs" role="group" aria-label={t('weather.rain')}>
            <Icon name="umbrella-outline" size={20} />
            {RAIN_SLOT_HOURS.map((from, slot) => (
                <View key={from} accessible style={styles.slot}>
                    <Text type="label" color="muted">
                        {t('weather.rainSlot', { from, to: from + 6 })}
                    </Text>
                    <Text type="strong">{format.percent(chances[slot])}</Text>
                </View>
            ))}
        </Row>
    );
}

/** The agency parts its words with full-width spaces. */
const spaced = (text: string) => text.replace(/\s+/g, ' ');

export function DayCard({
    title,
    day,
    summitM,
}: {
    title: string;
    day: OutlookDay;
    summitM: number;
}) {
    const styles = useStyles(stylesheet);
    const { t, format } = useWording();
    const { forecast } = day;
    return (
        <Card title={`${title} · ${format.day(day.date)}`}>
            {forecast && (
                <>
                    <DayForecast day={forecast} summitM={summitM} />
                    <RainSlots chances={forecast.sixHourPrecipProb} />
                    {forecast.weatherText && (
                        <Text type="small">{spaced(forecast.weatherText)}</Text>
                    )}
                    {forecast.wind && (
                        <Text type="small">
                            {t('weather.wind', { wind: spaced(forecast.wind) })}
                        </Text>
                    )}
                </>
            )}
            <Row>
                <Icon name="weather-sunset" size={20} />
                <Text type="small" style={styles.rest}>
                    {t('weather.sun', {
                        sunrise: format.clock(day.sunriseAt),
                        sunset: format.clock(day.sunsetAt),
                    })}
                </Text>
            </Row>
        </Card>
    );
}
