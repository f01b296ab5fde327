import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import type { Colors } from '../../theme/colors';
import { useColors } from '../../theme/useStyles';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: keyof Colors;
}

/** Decoration only: the control or text beside it carries the meaning for screen readers. */
export const Icon = memo(function Icon({ name, size = 24, color = 'heading' }: IconProps) {
    return (
        <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />
    );
});
