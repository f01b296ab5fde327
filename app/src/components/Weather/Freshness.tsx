import { useWording } from '../../providers/WordingProvider';
import type { Outlook } from '../../services/weather/weather.service';
import { Pending } from '../Feedback/Pending';
import { Notice } from '../Notice/Notice';
import { Text } from '../Text/Text';

/** Who issued the forecast and when, and its age if the server could not be reached. */
export function Freshness({ outlook, asking }: { outlook: Outlook; asking: boolean }) {
    const { t, format, language } = useWording();
    const { fetchedAt, checkedAt, fromCache } = outlook;
    const first = outlook.days.find((day) => day.forecast)?.forecast;
    if (fetchedAt === null || !first?.issuedAt) {
        return asking ? (
            <Pending />
        ) : (
            <Notice
                icon="cloud-off-outline"
                title={t('weather.unavailable')}
                message={t('weather.unavailableAdvice')}
            />
        );
    }
    const issuedAt = Date.parse(first.issuedAt);
    return (
        <>
            {fromCache && (
                <Notice
                    tone="warning"
                    icon="history"
                    title={t('weather.cached', { age: format.age(fetchedAt, checkedAt) })}
                    message={t(asking ? 'common.loading' : 'weather.cachedAdvice')}
                />
            )}
            <Text type="small" color="muted">
                {t('weather.issued', {
                    area: first.area[language],
                    day: format.day(issuedAt),
                    time: format.clock(issuedAt),
                    office: first.issuedBy ?? t('common.unknown'),
                })}
            </Text>
        </>
    );
}
