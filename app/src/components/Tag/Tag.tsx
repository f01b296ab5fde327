import { memo } from 'react';
import { useColors, useStyles } from '../../theme/useStyles';
import { Icon, type IconName } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

const TONES = {
    neutral: ['well', 'muted'],
    good: ['infoGround', 'heading'],
    warning: ['warningGround', 'warning'],
    danger: ['dangerGround', 'danger'],
    easy: ['easy', 'onGrade'],
    medium: ['medium', 'onGrade'],
    hard: ['hard', 'onGrade'],
} as const;

interface TagProps {
    title: string;
    tone?: keyof typeof TONES;
    icon?: IconName;
}

export const Tag = memo(function Tag({ title, tone = 'neutral', icon }: TagProps) {
    const styles = useStyles(stylesheet);
    const [ground, ink] = TONES[tone];
    return (
        <Row gap="xs" style={[styles.tag, { backgroundColor: useColors()[ground] }]}>
            {icon && <Icon name={icon} size={14} color={ink} />}
            <Text type="tag" color={ink} style={styles.title}>
                {title}
            </Text>
        </Row>
    );
});
