import { View } from 'react-native';
import { Switch } from 'react-native-switch';
import { useColors, useStyles } from '../../theme/useStyles';
import { Column, Row } from '../Layout/Layout';
import { useLargeText } from '../Records/useLargeText';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

interface ToggleProps {
    title: string;
    /** The accessible name, where `title` alone is ambiguous. */
    label?: string;
    detail?: string;
    value: boolean;
    onChange(value: boolean): void;
    disabled?: boolean;
}

/** The library passes this on to its touchable, though its types do not say so. */
const OUT_OF_TAB_ORDER = { focusable: false };

/** The whole row is the switch; the library's control, which has no role, only draws it. */
export function Toggle({ title, label = title, detail, value, onChange, disabled }: ToggleProps) {
    const styles = useStyles(stylesheet);
    const colors = useColors();
    const isLargeText = useLargeText();
    const detailText = detail !== undefined && (
        <Text type="small" color="muted">
            {detail}
        </Text>
    );
    return (
        <Touchable
            role="switch"
            aria-label={label}
            accessibilityHint={detail}
            aria-checked={value}
            disabled={disabled}
            onPress={() => onChange(!value)}
            style={styles.toggle}
        >
            <Row gap="m">
                <Column fill>
                    <Text>{title}</Text>
                    {!isLargeText && detailText}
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
            </Row>
            {isLargeText && detailText}
        </Touchable>
    );
}
