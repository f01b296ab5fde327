import { useTheme } from '@react-navigation/native';
import type { DateTimePickerProps } from '../../interfaces/dateTimePicker';
import { useViews } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Icon } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

export function DateTimeField(
    props: Pick<DateTimePickerProps, 'mode' | 'value' | 'label' | 'onChange'>
) {
    const { mode, value, label } = props;
    const { DateTimePicker } = useViews();
    const { language, format } = useWording();
    const styles = useStyles(stylesheet);
    const shown = mode === 'date' ? format.date(value) : value;
    return (
        <Column gap="xs">
            <Text type="small" color="muted">
                {label}
            </Text>
            <DateTimePicker
                {...props}
                language={language}
                dark={useTheme().dark}
                renderField={(open) => (
                    <Touchable aria-label={`${label} ${shown}`} onPress={open} style={styles.box}>
                        <Icon name={mode === 'date' ? 'calendar' : 'clock-outline'} size={20} />
                        <Text style={styles.shown}>{shown}</Text>
                    </Touchable>
                )}
            />
        </Column>
    );
}
