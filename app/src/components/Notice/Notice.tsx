import { memo, type PropsWithChildren } from 'react';
import { useColors, useStyles } from '../../theme/useStyles';
import { Icon, type IconName } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { useLargeText } from '../Records/useLargeText';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

const TONES = {
    info: { ground: 'infoGround', ink: 'heading', icon: 'information-outline' },
    warning: { ground: 'warningGround', ink: 'warning', icon: 'alert-outline' },
    danger: { ground: 'dangerGround', ink: 'danger', icon: 'alert-octagon-outline' },
} as const;

interface NoticeProps {
    message: string;
    title?: string;
    tone?: keyof typeof TONES;
    icon?: IconName;
}

/** A banner. Its children are the buttons that deal with it. */
export const Notice = memo(function Notice({
    message,
    title,
    tone = 'info',
    icon,
    children,
}: PropsWithChildren<NoticeProps>) {
    const styles = useStyles(stylesheet);
    const isLargeText = useLargeText();
    const look = TONES[tone];
    return (
        <Column
            gap="m"
            role={tone === 'info' ? undefined : 'alert'}
            style={[styles.notice, { backgroundColor: useColors()[look.ground] }]}
        >
            <Row gap="m" style={styles.top}>
                {!isLargeText && <Icon name={icon ?? look.icon} color={look.ink} />}
                <Column fill>
                    {title !== undefined && (
                        <Text type="strong" color={look.ink}>
                            {title}
                        </Text>
                    )}
                    <Text type="small">{message}</Text>
                </Column>
            </Row>
            {children}
        </Column>
    );
});
