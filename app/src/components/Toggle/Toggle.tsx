import { View } from 'react-native';
import { Switch } from 'react-native-switch';
import { useColors, useStyles } from '../../theme/useStyles';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

interface ToggleProps {
    title: string;
    detail?: string;
    value: boolean;
    onChange(value: boolean): void;
    disabled?: boolean;
}

/** The library passes this on to its touchable, though its types do not say so. */
const OUT_OF_TAB_ORDER = { focusable: false };

/** The whole row is the switch; the library's control, which has no role, only draws it. */
export function Toggle({ title, detail, value, onChange, disabled }: ToggleProps) {
    const styles = useStyles(stylesheet);
    const colors = useColors();
    return (
        <Touchable
            role="switch"
            aria-label={title}
            accessibilityHint={detail}
            aria-checked={value}
            disabled={disabled}
            onPress={() => onChange(!value)}
            style={styles.row}
        >
            <Column fill>
                <Text>{title}</Text>
                {detail !== undefined && (
                    <Text type="small" color="muted">
                        {detail}
                    </Text>
                )}
            </Column>
            <View aria-hidden style={styles.drawing}>
                <Switch
                    {...OUT_OF_TAB_ORDER}
                    value={value}
                    renderActiveText={false}
                    renderInActiveText={false}
                    circleSize={24}
                    barHeight={28}
                    circleBorderWidth={0}
                    switchWidthMultiplier={2.2}
                    backgroundActive={colors.progress}
                    backgroundInactive={colors.border}
                />
            </View>
        </Touchable>
    );
}
