import { View } from 'react-native';
import { useStyles } from '../../theme/useStyles';
import { stylesheet } from './style';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
    const styles = useStyles(stylesheet);
    const percent = Math.round(Math.min(1, fraction || 0) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.filled, { width: `${percent}%` }]} />
        </View>
    );
}
