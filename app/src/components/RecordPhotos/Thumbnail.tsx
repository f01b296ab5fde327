import type { PropsWithChildren } from 'react';
import { Image, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../theme/useStyles';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

export interface ThumbnailProps {
    uri: string | undefined;
    label: string;
    onPress(): void;
    role?: 'button' | 'checkbox' | 'radio';
    checked?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Thumbnail({
    uri,
    label,
    onPress,
    role = 'button',
    checked,
    style,
    children,
}: PropsWithChildren<ThumbnailProps>) {
    const styles = useStyles(stylesheet);
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={checked}
            onPress={onPress}
            style={[styles.cell, style]}
        >
            {uri ? (
                <Image source={{ uri }} resizeMethod="resize" style={styles.thumbnail} />
            ) : (
                <View style={styles.thumbnail} />
            )}
            {(checked || role === 'checkbox') && (
                <View style={styles.tick}>
                    <Icon
                        name={checked ? 'check-circle' : 'circle-outline'}
                        color={checked ? 'figure' : 'border'}
                    />
                </View>
            )}
            {children}
        </Touchable>
    );
}
