import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTextScale } from '../../providers/WordingProvider';
import type { Colors } from '../../theme/colors';
import { typeStyles, type TypeStyle } from '../../theme/tokens';
import { useColors } from '../../theme/useStyles';

interface TextProps extends NativeTextProps {
    type?: TypeStyle;
    color?: keyof Colors;
}

const LINE_HEIGHT = 1.4;

export function useTypeStyle(type: TypeStyle) {
    const { fontFamily, fontSize, maxScale } = typeStyles[type];
    const scaled = fontSize * Math.min(useTextScale(), maxScale);
    return { fontFamily, fontSize: scaled, lineHeight: Math.round(scaled * LINE_HEIGHT) };
}

export function Text({ type = 'body', color = 'text', style, ...props }: TextProps) {
    const colors = useColors();
    return (
        <NativeText
            allowFontScaling={false}
            role={type === 'title' || type === 'section' ? 'heading' : undefined}
            style={[useTypeStyle(type), { color: colors[color] }, style]}
            {...props}
        />
    );
}
