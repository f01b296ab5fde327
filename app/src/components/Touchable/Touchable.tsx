import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../theme/useStyles';
import { stylesheet } from './style';

interface TouchableProps extends PressableProps {
    style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
    const styles = useStyles(stylesheet);
    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && styles.pressed,
                disabled && styles.disabled,
            ]}
            {...props}
        />
    );
}
