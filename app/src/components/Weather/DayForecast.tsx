import type { WeatherDay } from '@yamashiori/core/weather/model';
import { expectsStrongWind, expectsThunder } from '@yamashiori/core/weather/reading';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Figures } from '../Figures/Figures';
import { Icon, type IconName } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

const SKY_ICONS: Record<NonNullable<WeatherDay['sky']>, [alone: IconName, withSun: IconName]> = {
    clear: ['weather-sunny', 'weather-partly-cloudy'],
    cloudy: ['weather-cloudy', 'weather-partly-cloudy'],
    rain: ['weather-pouring', 'weather-partly-rainy'],
    snow: ['weather-snowy-heavy', 'weather-partly-snowy'],
};

function StationNote({
    station,
    summitM,
}: {
    station: NonNullable<WeatherDay['station']>;
    summitM: number;
}) {
    const { t, format, language, units } = useWording();
    const higherM = summitM - station.elevationM;
    return (
        <Text type="small" color="muted">
            {t('weather.station', {
                name: station.name[language],
                height: format.height(station.elevationM),
            })}
            {t('common.sentenceSeparator')}
            {higherM > 0 &&
                t('weather.lapse', {
                    difference: format.height(higherM),
                    rate: t(`weather.rate.${units}`),
                })}
        </Text>
    );
}

/** Shared by the Weather screen and the Plan Editor. `children` render below the figures. */
export function DayForecast({
    day,
    summitM,
    children,
}: PropsWithChildren<{ day: WeatherDay; summitM: number }>) {
    const styles = useStyles(stylesheet);
    const { t, format, language } = useWording();
    const thunder = expectsThunder(day);
    const partlySunny = /晴.|.晴/.test(day.summary?.ja ?? '');
    return (
        <>
            {thunder && (
                <Notice
                    tone="danger"
                    icon="weather-lightning"
                    title={t('weather.thunder')}
                    message={t('weather.thunderAdvice')}
                />
            )}
            {expectsStrongWind(day) && (
                <Notice tone="warning" icon="weather-windy" message={t('weather.strongWind')} />
            )}
            <Row gap="m">
                {day.sky && (
                    <View style={styles.sky}>
                        <Icon name={SKY_ICONS[day.sky][Number(partlySunny)]} size={44} />
                    </View>
                )}
                <Text type="heading" style={styles.rest}>
                    {day.summary?.[language] ?? day.weatherText}
                </Text>
            </Row>
            <Figures
                figures={[
                    { label: t('weather.high'), value: format.temperature(day.tMaxC) },
                    { label: t('weather.low'), value: format.temperature(day.tMinC) },
                    { label: t('weather.rain'), value: format.percent(day.precipProb) },
                ]}
            />
            {children}
            {day.station && <StationNote station={day.station} summitM={summitM} />}
            {thunder === null && (
                <Text type="small" color="warning">
                    {t('weather.thunderUnknown')}
                </Text>
            )}
        </>
    );
}
