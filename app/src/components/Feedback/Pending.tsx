import { ActivityIndicator } from 'react-native';
import { useWording } from '../../providers/WordingProvider';
import { useColors, useStyles } from '../../theme/useStyles';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';
import { stylesheet } from './style';

interface PendingProps {
    query?: { error?: unknown; refetch(): unknown };
}

/** Stands in for data that a query has not delivered: a spinner, or its failure with a retry. */
export function Pending({ query }: PendingProps) {
    const { t, explain } = useWording();
    const styles = useStyles(stylesheet);
    const colors = useColors();
    if (!query?.error) {
        return (
            <ActivityIndicator
                size="large"
                aria-label={t('common.loading')}
                color={colors.progress}
                style={styles.spinner}
            />
        );
    }
    return (
        <Notice tone="danger" message={explain(query.error)}>
            <Button kind="outline" title={t('common.retry')} onPress={query.refetch} />
        </Notice>
    );
}
