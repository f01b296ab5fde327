import { View } from 'react-native';
import { useTextScale, useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { IconButton } from '../Button/IconButton';
import { Icon } from '../Icon/Icon';
import { stylesheet } from './style';
import { BareInput } from './TextField';

interface SearchFieldProps {
    label: string;
    placeholder?: string;
    value: string;
    onChange(text: string): void;
}

const MAX_QUERY_LENGTH = 100;
/** In larger text only one word fits the field. */
const FULL_HINT_UP_TO_SCALE = 1.2;

export function SearchField({ label, placeholder = label, value, onChange }: SearchFieldProps) {
    const styles = useStyles(stylesheet);
    const { t } = useWording();
    const hint = useTextScale() > FULL_HINT_UP_TO_SCALE ? t('common.search') : placeholder;
    return (
        <View style={[styles.box, styles.search]}>
            <Icon name="magnify" />
            <BareInput
                role="searchbox"
                aria-label={label}
                placeholder={hint}
                value={value}
                onChangeText={onChange}
                maxLength={MAX_QUERY_LENGTH}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
            />
            {value !== '' && (
                <IconButton
                    plain
                    icon="close"
                    label={t('common.clear')}
                    onPress={() => onChange('')}
                />
            )}
        </View>
    );
}
