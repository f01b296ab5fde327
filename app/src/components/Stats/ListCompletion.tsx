import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { useCompletionQuery } from '../../store/stats.queries';
import { useStyles } from '../../theme/useStyles';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Pending } from '../Feedback/Pending';
import { CompletionRow } from '../Peaks/CompletionRow';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

const LEADING_LISTS = 3;

/** The lists nearest to completion, then Other and All; the rest on request. */
export function ListCompletion() {
    const styles = useStyles(stylesheet);
    const navigation = useNavigation();
    const { t } = useWording();
    const [expanded, setExpanded] = useState(false);
    const query = useCompletionQuery();
    if (!query.data) return <Pending query={query} />;
    const named = query.data
        .filter((list) => list.names)
        .sort((a, b) => b.climbed / b.total - a.climbed / a.total);
    const shown = [
        ...(expanded ? named : named.slice(0, LEADING_LISTS)),
        ...query.data.filter((list) => !list.names),
    ];
    const open = (listId: string) =>
        navigation.navigate('Home', { screen: 'Peaks', params: { listId } });
    return (
        <>
            <Text type="section" style={styles.section}>
                {t('achievements.stats.completion')}
            </Text>
            <Card>
                {shown.map((list) => (
                    <CompletionRow key={list.id} list={list} onPress={() => open(list.id)} />
                ))}
                {!expanded && (
                    <Button
                        kind="outline"
                        title={t('achievements.stats.moreLists', { count: named.length })}
                        onPress={() => setExpanded(true)}
                    />
                )}
            </Card>
        </>
    );
}
