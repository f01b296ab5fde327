import { chooseOrder, SORT_KEYS, type CourseOrder } from '@yamashiori/core/course/sort';
import { useWording } from '../../providers/WordingProvider';
import { ChipChoice } from '../Chip/Chip';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

interface SortChoiceProps {
    order: CourseOrder | null;
    onChange(order: CourseOrder): void;
}

export function SortChoice({ order, onChange }: SortChoiceProps) {
    const { t } = useWording();
    const [direction, arrow] = order?.descending
        ? (['highToLow', 'arrow-down'] as const)
        : (['lowToHigh', 'arrow-up'] as const);
    return (
        <>
            <Row spread wrap>
                <Text type="section">{t('climb.courses')}</Text>
                <Text type="small" color="muted" aria-live="polite">
                    {t(`climb.${order ? direction : 'usualFirst'}`)}
                </Text>
            </Row>
            <ChipChoice
                label={t('climb.sortBy')}
                value={order?.key ?? null}
                onChange={(key) => onChange(chooseOrder(order, key))}
                options={SORT_KEYS.map((key) => ({
                    value: key,
                    title: t(`climb.sortKeys.${key}`),
                    icon: key === order?.key ? arrow : undefined,
                }))}
            />
        </>
    );
}
