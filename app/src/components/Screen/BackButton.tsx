import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { IconButton } from '../Button/IconButton';

export const BackButton = memo(function BackButton({ gloved }: { gloved?: boolean }) {
    const navigation = useNavigation();
    const { t } = useWording();
    return (
        <IconButton
            icon="chevron-left"
            label={t('common.back')}
            gloved={gloved}
            onPress={navigation.goBack}
        />
    );
});
