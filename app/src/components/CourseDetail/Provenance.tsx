import { useWording } from '../../providers/WordingProvider';
import { useCatalogInfoQuery } from '../../store/catalog.queries';
import { Text } from '../Text/Text';

/** Where a course's figures come from, and how old the data under it is. */
export function Provenance({ publisher }: { publisher: string | null }) {
    const { t, format, names } = useWording();
    const { data: info } = useCatalogInfoQuery();
    const year = (month: string) => month.slice(0, 4);
    return (
        <Text type="label" color="muted">
            {t('climb.constantMeaning')}
            {'\n'}
            {publisher
                ? t('climb.published', { publisher: names.prefecture(publisher) })
                : t('climb.estimated')}
            {t('common.sentenceSeparator')}
            {info &&
                t('climb.dataAge', {
                    from: year(info.trailsFrom),
                    to: year(info.trailsTo),
                    closures: format.month(`${info.closuresAsOf}-01`),
                })}
        </Text>
    );
}
