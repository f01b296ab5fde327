import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import {
    PHOTOS_COPIED,
    type Candidate,
    type ScanResult,
} from '../../services/media/photoScan.service';
import { useAppDispatch } from '../../store/app.store';
import { upgradeOffered } from '../../store/upgrade.reducer';
import { Button } from '../Button/Button';
import { Chip } from '../Chip/Chip';
import { showToast } from '../Feedback/Toasts';
import { useAction } from '../Feedback/useAction';
import { Row } from '../Layout/Layout';
import { ListScreen } from '../Screen/Screen';
import { Text } from '../Text/Text';
import { CandidateRow } from './CandidateRow';

interface CandidatesProps {
    result: ScanResult;
    /** How many new records fit before the rest become drafts. */
    room: number;
    notices: ReactNode;
}

export function Candidates({ result: { candidates, photoCount }, room, notices }: CandidatesProps) {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const { photoScan } = useServices();
    const { t, format } = useWording();
    const [ticks, setTicks] = useState<Record<string, boolean | undefined>>({});
    const isTicked = ({ id, likely }: Candidate) => ticks[id] ?? likely;
    const chosen = candidates.filter(isTicked);
    const allTicked = chosen.length === candidates.length;
    const pastLimit = chosen.filter(({ same }) => same?.state !== 'finished').length - room;

    const importChosen = useAction(async () => {
        const { draft } = await photoScan.import(chosen);
        navigation.dispatch(StackActions.popTo('Home', { screen: 'Records' }));
        if (draft > 0) dispatch(upgradeOffered('records'));
        else showToast(t('media.scan.imported', { count: chosen.length }));
    });

    return (
        <ListScreen
            title={t('media.scan.title')}
            header={
                <>
                    {notices}
                    <Row wrap spread>
                        <Text type="strong" color="heading">
                            {t('media.scan.found', {
                                count: candidates.length,
                                photos: format.number(photoCount),
                            })}
                        </Text>
                        <Chip
                            title={t(allTicked ? 'media.scan.tickNone' : 'media.scan.tickAll')}
                            onPress={() =>
                                setTicks(
                                    Object.fromEntries(candidates.map(({ id }) => [id, !allTicked]))
                                )
                            }
                        />
                    </Row>
                </>
            }
            data={candidates}
            extraData={ticks}
            renderItem={({ item }) => (
                <CandidateRow
                    candidate={item}
                    checked={isTicked(item)}
                    onPress={() => setTicks({ ...ticks, [item.id]: !isTicked(item) })}
                />
            )}
            ListFooterComponent={
                <Text type="small" color="muted">
                    {t('media.scan.copied', { most: PHOTOS_COPIED })}
                </Text>
            }
            footer={
                <>
                    {pastLimit > 0 && !importChosen.busy && (
                        <Text type="small" color="warning">
                            {t('media.scan.drafts', { count: pastLimit })}
                        </Text>
                    )}
                    <Button
                        title={t('media.scan.import', { count: chosen.length })}
                        disabled={chosen.length === 0}
                        busy={importChosen.busy}
                        onPress={importChosen.run}
                    />
                </>
            }
        />
    );
}
