import { View, type ViewProps } from 'react-native';
import { useStyles } from '../../theme/useStyles';
import { gapStyles, stylesheet } from './style';

interface LayoutProps extends ViewProps {
    gap?: keyof typeof gapStyles;
    /** Takes the room that its siblings leave. */
    fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: LayoutProps) {
    const styles = useStyles(stylesheet);
    return <View style={[gap && gapStyles[gap], fill && styles.fill, style]} {...props} />;
}

interface RowProps extends LayoutProps {
    wrap?: boolean;
    spread?: boolean;
}

export function Row({ gap = 's', wrap, spread, style, ...props }: RowProps) {
    const styles = useStyles(stylesheet);
    return (
        <Column
            gap={gap}
            style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
            {...props}
        />
    );
}
