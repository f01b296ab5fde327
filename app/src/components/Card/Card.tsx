import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../theme/useStyles';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

interface CardProps {
    title?: string;
    /** Makes the whole card one button, so it must hold no other. */
    onPress?(): void;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

export function Card({ title, onPress, style, testID, children }: PropsWithChildren<CardProps>) {
    const styles = useStyles(stylesheet);
    const content = (
        <>
            {title !== undefined && (
                <Text type="heading" color="heading" role="heading">
                    {title}
                </Text>
            )}
            {children}
        </>
    );
    const shared = { style: [styles.card, style], testID };
    return onPress ? (
        <Touchable onPress={onPress} {...shared}>
            {content}
        </Touchable>
    ) : (
        <View {...shared}>{content}</View>
    );
}
