import { useNavigation } from '@react-navigation/native';
import { percentOf, sumTotals } from '@yamashiori/core/stats/totals';
import { paceText } from '../../locales/describePlan';
import { useWording } from '../../providers/WordingProvider';
import type { StatsOverview } from '../../services/media/stats.service';
import { usePersonalPaceQuery, useStatsQuery } from '../../store/stats.queries';
import { useStyles } from '../../theme/useStyles';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { EmptyState } from '../Feedback/EmptyState';
import { Pending } from '../Feedback/Pending';
import { Deferred } from '../Layout/Deferred';
import { Row } from '../Layout/Layout';
import { Screen } from '../Screen/Screen';
import { Activity } from './Activity';
import { Bests } from './Bests';
import { ListCompletion } from './ListCompletion';
import { stylesheet } from './style';
import { Tile } from './Tile';
import { TotalFigures } from './TotalFigures';

function NothingYet() {
    const navigation = useNavigation();
    const { t } = useWording();
    return (
        <EmptyState
            icon="chart-bar"
            title={t('achievements.stats.empty')}
            advice={t('achievements.stats.emptyAdvice')}
        >
            <Button
                icon="image-search-outline"
                title={t('achievements.stats.scan')}
                onPress={() => navigation.navigate('PhotoScan')}
            />
            <Button
                kind="outline"
                title={t('achievements.stats.enter')}
                onPress={() => navigation.navigate('RecordEditor')}
            />
        </EmptyState>
    );
}

function Overview({ months, bests }: StatsOverview) {
    const styles = useStyles(stylesheet);
    const { t, format } = useWording();
    const pace = usePersonalPaceQuery().data;
    if (months.length === 0) return <NothingYet />;
    const totals = sumTotals(months);
    return (
        <>
            <Card title={t('achievements.stats.allTime')} testID="all-time">
                <TotalFigures totals={totals} />
            </Card>
            {(totals.attempts > 0 || pace) && (
                <Row wrap gap="m" style={styles.tiles}>
                    {totals.attempts > 0 && (
                        <Tile
                            icon="flag-variant"
                            label={t('achievements.stats.summitRate')}
                            value={format.percent(percentOf(totals.summits, totals.attempts))}
                            detail={t('achievements.stats.summitRateDetail', {
                                summits: format.number(totals.summits),
                                attempts: format.number(totals.attempts),
                            })}
                        />
                    )}
                    {pace && (
                        <Tile
                            icon="speedometer"
                            label={t('achievements.stats.pace')}
                            value={`${paceText(pace.factor)}×`}
                            detail={t('achievements.stats.paceDetail', { count: pace.hikes })}
                        />
                    )}
                </Row>
            )}
            <Deferred>
                <Activity months={months} />
                <Bests bests={bests} />
                <ListCompletion />
            </Deferred>
        </>
    );
}

export function Stats() {
    const { t } = useWording();
    const query = useStatsQuery();
    return (
        <Screen title={t('common.tabs.Stats')}>
            {query.data ? <Overview {...query.data} /> : <Pending query={query} />}
        </Screen>
    );
}
