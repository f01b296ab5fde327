import { useNavigation } from '@react-navigation/native';
import { useWording } from '../../providers/WordingProvider';
import { ListRow } from '../ListRow/ListRow';
import { Screen } from '../Screen/Screen';
import { BackupCard } from './BackupCard';
import { DisplayCard } from './DisplayCard';
import { HikingCard } from './HikingCard';
import { PrivacyCard } from './PrivacyCard';
import { ProCard } from './ProCard';
import { UnreadableNotice } from './UnreadableNotice';

export function Settings() {
    const { t } = useWording();
    const navigation = useNavigation();
    return (
        <Screen title={t('common.tabs.Settings')}>
            <UnreadableNotice />
            <HikingCard />
            <BackupCard />
            <ProCard />
            <DisplayCard />
            <PrivacyCard />
            <ListRow
                carded
                icon="book-open-outline"
                title={t('safekeeping.credits.title')}
                detail={t('safekeeping.credits.detail')}
                onPress={() => navigation.navigate('Credits')}
            />
            <ListRow
                carded
                icon="license"
                title={t('safekeeping.credits.licences')}
                detail={t('safekeeping.credits.licencesDetail')}
                onPress={() => navigation.navigate('Licences')}
            />
        </Screen>
    );
}
