import { BarChart } from 'react-native-chart-kit/v2';
import { useTextScale, useWording } from '../../providers/WordingProvider';
import { fonts } from '../../theme/tokens';
import { useColors } from '../../theme/useStyles';
import { CHART_HEIGHT } from './style';

interface PeriodChartProps {
    bars: { period: string; label: string; value: number }[];
    width: number;
    unit: string;
    /** Every bar's figure in words, for screen readers. */
    description: string;
    selected: string | null;
    onSelect(period: string): void;
}

const MOST_BARS_IN_VIEW = 12;
/** An axis that reaches this far has no fraction among its ticks. */
const LEAST_AXIS_TOP = 4;
/** Labels larger than `most` would leave no room for the bars. */
const LABEL_SIZE = { usual: 11, most: 18 };

export default function PeriodChart({
    bars,
    width,
    unit,
    description,
    selected,
    onSelect,
}: PeriodChartProps) {
    const colors = useColors();
    const { format } = useWording();
    const axisLabelSize = Math.min(LABEL_SIZE.usual * useTextScale(), LABEL_SIZE.most);
    const dataIndex = bars.findIndex(({ period }) => period === selected);
    const max = Math.max(LEAST_AXIS_TOP, ...bars.map(({ value }) => value));
    return (
        <BarChart
            // Without a selected bar the chart falls back on the last one tapped, until remounted.
            key={String(dataIndex < 0)}
            data={bars}
            xKey="label"
            yKey="value"
            width={width}
            height={CHART_HEIGHT}
            accessibilityLabel={description}
            scrollable={bars.length > MOST_BARS_IN_VIEW}
            visiblePoints={MOST_BARS_IN_VIEW}
            initialIndex="end"
            yDomain={{ min: 0, max, nice: true }}
            yTickCount={4}
            formatYLabel={(value) => `${format.number(value)} ${unit}`}
            barRadius={4}
            legend={false}
            tooltip={false}
            selectedBar={dataIndex < 0 ? undefined : { dataIndex, seriesKey: 'value' }}
            interaction={{ mode: 'tap', onSelect: (bar) => onSelect(bars[bar.dataIndex].period) }}
            theme={{
                background: colors.card,
                plotBackground: colors.card,
                grid: colors.divider,
                axis: colors.divider,
                text: colors.text,
                mutedText: colors.muted,
                series: [colors.progress],
                typography: { fontFamily: fonts.regular, axisLabelSize },
            }}
        />
    );
}
