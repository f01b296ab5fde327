import { RAIN_SLOT_HOURS, type WeatherDay } from '@yamashiori/core/weather/model';
import { View } from 'react-native';
import { useWording } from '../../providers/WordingProvider';
import type { OutlookDay } from '../../services/weather/weather.service';
import { useStyles } from '../../theme/useStyles';
import { Card } from '../Card/Card';
import { Icon, type IconName } from '../Icon/Icon';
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

/** The agency separates words with full-width spaces. */
const collapseSpaces = (text: string) => text.replace(/\s+/g, ' ');

function DetailRow({ icon, text }: { icon: IconName; text: string }) {
    const styles = useStyles(stylesheet);
    return (
        <Row>
            <Icon name={icon} size={20} />
            <Text type="small" style={styles.rest}>
                {text}
            </Text>
        </Row>
    );
}

export function DayCard({
    title,
    day,
    summitM,
}: {
    title: string;
    day: OutlookDay;
    summitM: number;
}) {
    const { t, format, language } = useWording();
    const { forecast } = day;
    // `weatherText` and `wind` exist only in Japanese. DayForecast flags their hazards in both languages.
    const showsAgencyText = language === 'ja';
    return (
        <Card title={`${title} · ${format.day(day.date)}`}>
            {forecast && (
                <DayForecast day={forecast} summitM={summitM}>
                    <RainSlots chances={forecast.sixHourPrecipProb} />
                </DayForecast>
            )}
            {showsAgencyText && forecast?.weatherText && (
                <DetailRow icon="text" text={collapseSpaces(forecast.weatherText)} />
            )}
            {showsAgencyText && forecast?.wind && (
                <DetailRow icon="weather-windy" text={collapseSpaces(forecast.wind)} />
            )}
            <DetailRow
                icon="weather-sunset"
                text={t('weather.sun', {
                    sunrise: format.clock(day.sunriseAt),
                    sunset: format.clock(day.sunsetAt),
                })}
            />
        </Card>
    );
}
