import { percentOf } from '@yamashiori/core/stats/totals';
import type { Wording } from '../../locales/wording';
import { useWording } from '../../providers/WordingProvider';
import type { Completion } from '../../services/media/peaks.service';
import { useStyles } from '../../theme/useStyles';
import { ProgressBar } from '../Feedback/ProgressBar';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

export function describeCompletion(
    { id, names, climbed, total }: Completion,
    { t, format, language }: Wording
) {
    const percent = percentOf(climbed, total);
    return {
        name:
            names?.[language === 'ja' ? 'nameJa' : 'nameEn'] ??
            t(`achievements.lists.${id === 'all' ? 'all' : 'other'}`),
        count: t('achievements.progress', {
            climbed: format.number(climbed),
            total: format.number(total),
        }),
        percent:
            climbed > 0 && climbed * 100 < total
                ? `<${format.percent(1)}`
                : format.percent(percent),
        fraction: percent / 100,
    };
}

interface CompletionRowProps {
    list: Completion;
    selected?: boolean;
    onPress(): void;
}

export function CompletionRow({ list, selected, onPress }: CompletionRowProps) {
    const styles = useStyles(stylesheet);
    const { name, count, percent, fraction } = describeCompletion(list, useWording());
    return (
        <Touchable accessibilityState={{ selected }} onPress={onPress} style={styles.completion}>
            <Row>
                {selected && <Icon name="check" size={20} color="figure" />}
                <Text type={selected ? 'strong' : 'body'} style={styles.fill}>
                    {name}
                </Text>
                <Text type="strong" color="figure">
                    {percent}
                </Text>
            </Row>
            <Column aria-hidden>
                <ProgressBar fraction={fraction} label={name} />
            </Column>
            <Text type="label" color="muted">
                {count}
            </Text>
        </Touchable>
    );
}
