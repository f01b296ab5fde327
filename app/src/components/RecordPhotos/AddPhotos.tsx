import { skipToken } from '@reduxjs/toolkit/query';
import type { Pacing } from '@yamashiori/core/formats/pacing';
import { useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { useDayPhotosQuery, useLibraryUriQuery } from '../../store/media.queries';
import { useRecordQuery } from '../../store/records.queries';
import { useStyles } from '../../theme/useStyles';
import { Button } from '../Button/Button';
import { EmptyState } from '../Feedback/EmptyState';
import { Pending } from '../Feedback/Pending';
import { ProgressBar } from '../Feedback/ProgressBar';
import { Notice } from '../Notice/Notice';
import { ListScreen } from '../Screen/Screen';
import { Text } from '../Text/Text';
import { AccessNotice } from './AccessNotice';
import { COLUMNS, stylesheet } from './style';
import { Thumbnail, type ThumbnailProps } from './Thumbnail';
import { useCancellable } from './useCancellable';

function LibraryThumbnail({ id, ...props }: { id: string } & Omit<ThumbnailProps, 'uri'>) {
    return <Thumbnail uri={useLibraryUriQuery(id).data} {...props} />;
}

/** Offers the photos of the hike's own days first, and the system's picker for any other. */
export function AddPhotos({ route, navigation }: ScreenProps<'AddPhotos'>) {
    const { recordId } = route.params;
    const styles = useStyles(stylesheet);
    const { photos } = useServices();
    const { t, format } = useWording();
    const record = useRecordQuery(recordId).data;
    const query = useDayPhotosQuery(record ?? skipToken, { refetchOnMountOrArgChange: true });
    const { access, photos: offered = [] } = query.data ?? {};
    const [ticks, setTicks] = useState<Record<string, boolean>>({});
    const chosen = offered.filter(({ id }) => ticks[id]);
    const saving = useCancellable();

    const add = (save: (pacing: Pacing) => Promise<number>) =>
        saving.run(async (pacing) => {
            if ((await save(pacing)) > 0 && !pacing.signal?.aborted) navigation.goBack();
        });

    function renderEmpty() {
        if (!access) return <Pending query={query} />;
        if (access === 'denied') return null;
        return access === 'unasked' ? (
            <EmptyState
                icon="image-search-outline"
                title={t('media.photos.showDayTitle')}
                advice={t('media.photos.showDayAdvice')}
            >
                <Button
                    title={t('media.photos.showDay')}
                    onPress={() => saving.run(photos.requestAccess)}
                />
            </EmptyState>
        ) : (
            <EmptyState
                icon="image-multiple-outline"
                title={t('media.photos.noneFromDay')}
                advice={t('media.photos.noneFromDayAdvice')}
            />
        );
    }

    const footer = saving.busy ? (
        <>
            <ProgressBar fraction={saving.fraction} label={t('media.photos.saving')} />
            <Button kind="outline" title={t('common.cancel')} onPress={saving.cancel} />
        </>
    ) : (
        <>
            {saving.failure && <Notice tone="danger" message={saving.failure} />}
            {chosen.length > 0 ? (
                <Button
                    title={t('media.photos.addChosen', { count: chosen.length })}
                    onPress={() => add((pacing) => photos.addFromLibrary(recordId, chosen, pacing))}
                />
            ) : (
                <Button
                    kind="outline"
                    icon="image-multiple-outline"
                    title={t('media.photos.pickOthers')}
                    onPress={() => add((pacing) => photos.addFromPicker(recordId, pacing))}
                />
            )}
        </>
    );

    return (
        <ListScreen
            title={t('media.photos.add')}
            footer={footer}
            header={
                <>
                    <Text color="muted">{t('media.photos.private')}</Text>
                    {access && <AccessNotice access={access} />}
                    {record && offered.length > 0 && (
                        <Text type="heading" color="heading">
                            {t('media.photos.fromDay', { date: format.date(record.date) })}
                        </Text>
                    )}
                </>
            }
            data={offered}
            extraData={ticks}
            numColumns={COLUMNS}
            columnWrapperStyle={styles.listRow}
            ListEmptyComponent={renderEmpty()}
            renderItem={({ item: { id, takenAt } }) => (
                <LibraryThumbnail
                    id={id}
                    role="checkbox"
                    label={t('media.photos.takenAt', { time: format.clock(takenAt) })}
                    checked={!!ticks[id]}
                    onPress={() => setTicks({ ...ticks, [id]: !ticks[id] })}
                />
            )}
        />
    );
}
