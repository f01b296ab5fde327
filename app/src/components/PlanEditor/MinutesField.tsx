import { memo } from 'react';
import { TextInput } from 'react-native';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Row } from '../Layout/Layout';
import { Text, useTypeStyle } from '../Text/Text';
import { MINUTES_PADDING, stylesheet } from './style';
import type { useTypedNumber } from './useTypedNumber';

interface MinutesFieldProps {
    title: string;
    /** For screen readers, with the checkpoint's name. */
    label: string;
    field: ReturnType<typeof useTypedNumber>;
}

const WIDTH_EM = 6.2;
const UNIT_EM = { ja: 0.9, en: 1.5 };

const Captions = memo(function Captions({ title }: { title: string }) {
    const { t } = useWording();
    const { lineHeight } = useTypeStyle('strong');
    return [title, t('planning.editor.minutes')].map((text) => (
        <Text key={text} aria-hidden type="label" color="muted" style={{ lineHeight }}>
            {text}
        </Text>
    ));
});

/** The input lies over its title and unit, so that a tap anywhere on the field starts typing. */
export function MinutesField({ title, label, field }: MinutesFieldProps) {
    const { language } = useWording();
    const styles = useStyles(stylesheet);
    const { fontFamily, fontSize } = useTypeStyle('strong');
    const paddingRight = MINUTES_PADDING + fontSize * UNIT_EM[language];
    return (
        <Row
            spread
            style={[
                styles.minutes,
                { flexBasis: fontSize * WIDTH_EM },
                field.refused && styles.invalid,
            ]}
        >
            <Captions title={title} />
            <TextInput
                aria-label={label}
                inputMode="numeric"
                allowFontScaling={false}
                style={[styles.minutesInput, { fontFamily, fontSize, paddingRight }]}
                {...field.input}
            />
        </Row>
    );
}
