import type { ComponentProps } from 'react';
import { ChipChoice } from '../Chip/Chip';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';

export function LabelledChoice<Value extends string | number>(
    choice: ComponentProps<typeof ChipChoice<Value>>
) {
    return (
        <Column gap="s">
            <Text>{choice.label}</Text>
            <ChipChoice {...choice} />
        </Column>
    );
}
