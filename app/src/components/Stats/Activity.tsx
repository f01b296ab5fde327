import {
    monthsOfYear,
    totalsOf,
    yearlyTotals,
    type PeriodTotals,
} from '@yamashiori/core/stats/totals';
import { lazy, Suspense, useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { IconButton } from '../Button/IconButton';
import { Card } from '../Card/Card';
import { ChipChoice } from '../Chip/Chip';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { stylesheet } from './style';
import { measuresIn, TotalFigures } from './TotalFigures';

// The chart library is large, so it is loaded with this card and not at launch.
const PeriodChart = lazy(() => import('./PeriodChart'));

const SPANS = ['monthly', 'yearly'] as const;

/** Bars by month or by year, over the totals of the year or of the month that is tapped. */
export function Activity({ months }: { months: PeriodTotals[] }) {
    const styles = useStyles(stylesheet);
    const wording = useWording();
    const { t, format, names } = wording;
    const [span, setSpan] = useState<(typeof SPANS)[number]>('monthly');
    const [measureIndex, setMeasureIndex] = useState(0);
    const [chosen, setChosen] = useState<string | null>(null);
    const [width, setWidth] = useState(0);

    const hikedYears = months.map(({ period }) => period.slice(0, 4));
    const period = chosen ?? hikedYears[hikedYears.length - 1];
    const year = period.slice(0, 4);
    const earlier = hikedYears.filter((each) => each < year).pop();
    const later = hikedYears.find((each) => each > year);
    const nameOf = (each: string) =>
        each.length > 4 ? format.month(`${each}-01`) : t('achievements.stats.year', { year: each });

    const measures = measuresIn(wording);
    const { key, label, write, unit, symbol } = measures[measureIndex];
    const periods = span === 'monthly' ? monthsOfYear(months, year) : yearlyTotals(months);
    const inWords = periods
        .filter((each) => each[key] > 0)
        .map((each) => `${nameOf(each.period)} ${write(each[key])}`);

    return (
        <>
            <Row wrap spread style={styles.section}>
                <Text type="section">{t('achievements.stats.activity')}</Text>
                <ChipChoice
                    label={t('achievements.stats.span')}
                    options={SPANS.map((value) => ({
                        value,
                        title: t(`achievements.stats.${value}`),
                    }))}
                    value={span}
                    onChange={(value) => {
                        setSpan(value);
                        setChosen(year);
                    }}
                />
            </Row>
            <Card testID="activity">
                <Row>
                    <IconButton
                        plain
                        icon="chevron-left"
                        label={t('achievements.stats.earlier')}
                        disabled={!earlier}
                        onPress={() => setChosen(earlier ?? year)}
                    />
                    <Text type="heading" color="heading" style={styles.period}>
                        {nameOf(period)}
                    </Text>
                    <IconButton
                        plain
                        icon="chevron-right"
                        label={t('achievements.stats.later')}
                        disabled={!later}
                        onPress={() => setChosen(later ?? year)}
                    />
                </Row>
                <TotalFigures totals={totalsOf(months, period)} />
                <Column
                    style={styles.chart}
                    onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                >
                    <Suspense>
                        {width > 0 && (
                            <PeriodChart
                                width={width}
                                unit={symbol}
                                description={`${label}: ${names.list(inWords)}`}
                                bars={periods.map((each) => ({
                                    period: each.period,
                                    label: each.period.replace(/^\d+-0?/, ''),
                                    value: each[key] / unit,
                                }))}
                                selected={period}
                                onSelect={(tapped) => setChosen(tapped === period ? year : tapped)}
                            />
                        )}
                    </Suspense>
                </Column>
                <ChipChoice
                    label={t('achievements.stats.measure')}
                    options={measures.map((each, value) => ({ value, title: each.label }))}
                    value={measureIndex}
                    onChange={setMeasureIndex}
                />
            </Card>
        </>
    );
}
