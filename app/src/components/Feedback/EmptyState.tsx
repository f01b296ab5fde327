import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme/useStyles';
import { Card } from '../Card/Card';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    /** What to do next. */
    advice: string;
}

export function EmptyState({ icon, title, advice, children }: PropsWithChildren<EmptyStateProps>) {
    const styles = useStyles(stylesheet);
    return (
        <Card>
            <View style={styles.emblem}>
                <Icon name={icon} size={36} color="figure" />
            </View>
            <Text type="heading" style={styles.centred}>
                {title}
            </Text>
            <Text color="muted" style={styles.centred}>
                {advice}
            </Text>
            {children}
        </Card>
    );
}
