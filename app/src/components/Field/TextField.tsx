import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors, useStyles } from '../../theme/useStyles';
import { Column } from '../Layout/Layout';
import { Text, useTypeStyle } from '../Text/Text';
import { stylesheet } from './style';

export function BareInput(props: TextInputProps) {
    const styles = useStyles(stylesheet);
    const { fontFamily, fontSize } = useTypeStyle('body');
    return (
        <TextInput
            allowFontScaling={false}
            // An iOS number pad has no return key, and gets a Done bar only if this is set.
            returnKeyType={props.multiline ? undefined : 'done'}
            placeholderTextColor={useColors().muted}
            style={[styles.input, props.multiline && styles.multiline, { fontFamily, fontSize }]}
            {...props}
        />
    );
}

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
    label: string;
    error?: string | null;
    unit?: string;
}

export function TextField({ label, error, unit, ...input }: TextFieldProps) {
    const styles = useStyles(stylesheet);
    return (
        <Column gap="xs">
            <Text type="small" color="muted">
                {label}
            </Text>
            <View style={[styles.box, !!error && styles.invalid]}>
                <BareInput aria-label={label} {...input} />
                {unit !== undefined && (
                    <Text type="small" color="muted">
                        {unit}
                    </Text>
                )}
            </View>
            {!!error && (
                <Text type="small" color="danger" role="alert">
                    {error}
                </Text>
            )}
        </Column>
    );
}
