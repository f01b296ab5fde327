import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useAction } from '../Feedback/useAction';
import type { ListRowProps } from '../ListRow/ListRow';

export function useWaysToAdd(): ListRowProps[] {
    const { t } = useWording();
    const navigation = useNavigation();
    const { adapters, imports } = useServices();
    const pick = useAction(async () => {
        const files = await adapters.documents.pickMany();
        if (files.length > 0)
            navigation.navigate('ImportPreview', { batchId: imports.stage(files) });
    });
    return [
        {
            icon: 'file-import-outline',
            title: t('logbook.importFiles'),
            detail: t('logbook.importDetail'),
            onPress: () => pick.run(),
        },
        {
            icon: 'image-search-outline',
            title: t('logbook.photoScan'),
            detail: t('logbook.photoScanDetail'),
            onPress: () => navigation.navigate('PhotoScan'),
        },
        {
            icon: 'pencil-outline',
            title: t('logbook.manual'),
            onPress: () => navigation.navigate('RecordEditor'),
        },
    ];
}
