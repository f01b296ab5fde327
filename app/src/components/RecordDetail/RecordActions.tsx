import { useNavigation } from '@react-navigation/native';
import type { HikeRecord } from '@yamashiori/core/record/model';
import { useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { IconButton } from '../Button/IconButton';
import { useAction } from '../Feedback/useAction';
import type { ListRowProps } from '../ListRow/ListRow';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';
import { MenuSheet } from '../Sheet/MenuSheet';

export function RecordActions({ record, points }: { record: HikeRecord; points: number }) {
    const { t, names } = useWording();
    const { records, recordExports } = useServices();
    const navigation = useNavigation();
    const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);
    const share = useAction((format: 'gpx' | 'csv') => recordExports.shareRecord(record, format));
    const recordId = record.id;
    const canTrim = points > 2 && record.source !== 'photo';

    const items: (ListRowProps | false)[] = [
        points > 0 && {
            icon: 'map-marker-path',
            title: t('logbook.detail.exportGpx'),
            onPress: () => share.run('gpx'),
        },
        { icon: 'table', title: t('logbook.detail.exportCsv'), onPress: () => share.run('csv') },
        canTrim && {
            icon: 'content-cut',
            title: t('logbook.trim.title'),
            onPress: () => navigation.navigate('TrimTrack', { recordId }),
        },
        {
            icon: 'delete-outline',
            title: t('common.delete'),
            danger: true,
            onPress: () => setSheet('delete'),
        },
    ];

    return (
        <>
            <IconButton
                icon="pencil-outline"
                label={t('common.edit')}
                onPress={() => navigation.navigate('RecordEditor', { recordId })}
            />
            <IconButton
                icon="dots-horizontal"
                label={t('logbook.detail.more')}
                disabled={share.busy}
                onPress={() => setSheet('menu')}
            />
            {sheet === 'menu' && (
                <MenuSheet
                    title={t('logbook.detail.more')}
                    items={items.filter((item) => item !== false)}
                    onClose={() => setSheet(null)}
                />
            )}
            {sheet === 'delete' && (
                <ConfirmSheet
                    danger
                    title={t('logbook.detail.deleteTitle')}
                    message={t('logbook.detail.deleteMessage', { name: names.record(record) })}
                    confirmTitle={t('common.delete')}
                    onConfirm={async () => {
                        await records.remove(recordId);
                        navigation.goBack();
                    }}
                    onClose={() => setSheet(null)}
                />
            )}
        </>
    );
}
