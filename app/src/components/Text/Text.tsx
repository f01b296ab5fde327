import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTextScale } from '../../providers/WordingProvider';
import type { Colors } from '../../theme/colors';
import type { TypeStyle } from '../../theme/tokens';
import { useColors } from '../../theme/useStyles';
import { getFontStyle, getTextStyle } from './style';

interface TextProps extends NativeTextProps {
    type?: TypeStyle;
    color?: keyof Colors;
}

export function useTypeStyle(type: TypeStyle) {
    return getFontStyle(type, useTextScale());
}

export function Text({ type = 'body', color = 'text', style, ...props }: TextProps) {
    const textStyle = getTextStyle(type, useTextScale(), useColors()[color]);
    return (
        <NativeText
            allowFontScaling={false}
            role={type === 'title' || type === 'section' ? 'heading' : undefined}
            style={[textStyle, style]}
            {...props}
        />
    );
}
