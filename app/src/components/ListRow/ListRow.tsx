import type { ReactNode } from 'react';
import { useStyles } from '../../theme/useStyles';
import { Icon, type IconName } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

export interface ListRowProps {
    title: string;
    detail?: string;
    icon?: IconName;
    onPress(): void;
    /** In place of the chevron. */
    trailing?: ReactNode;
    danger?: boolean;
    /** Gives the row a card of its own, for use straight on the page. */
    carded?: boolean;
}

export function ListRow({
    title,
    detail,
    icon,
    onPress,
    danger,
    carded,
    trailing = <Icon name="chevron-right" color="muted" />,
}: ListRowProps) {
    const styles = useStyles(stylesheet);
    return (
        <Touchable onPress={onPress} style={[styles.row, carded && styles.carded]}>
            {icon && <Icon name={icon} color={danger ? 'danger' : 'heading'} />}
            <Column fill>
                <Text type={carded ? 'strong' : 'body'} color={danger ? 'danger' : 'text'}>
                    {title}
                </Text>
                {!!detail && (
                    <Text type="small" color="muted">
                        {detail}
                    </Text>
                )}
            </Column>
            {trailing}
        </Touchable>
    );
}
