import { NEAR_M } from '@yamashiori/core/photos/surroundings';
import { useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { ScanResult } from '../../services/media/photoScan.service';
import { usePhotoScanStatusQuery } from '../../store/media.queries';
import { Button } from '../Button/Button';
import { EmptyState } from '../Feedback/EmptyState';
import { Pending } from '../Feedback/Pending';
import { ProgressBar } from '../Feedback/ProgressBar';
import { Notice } from '../Notice/Notice';
import { AccessNotice } from '../RecordPhotos/AccessNotice';
import { useCancellable } from '../RecordPhotos/useCancellable';
import { Screen } from '../Screen/Screen';
import { Candidates } from './Candidates';

function whyEmpty({ photoCount, anyPosition, importedCount }: ScanResult) {
    if (photoCount === 0) return 'noPhotos';
    if (!anyPosition) return 'noPositions';
    return importedCount > 0 ? 'allImported' : 'noneNear';
}

export function PhotoScan() {
    const { photoScan } = useServices();
    const { t, format } = useWording();
    const status = usePhotoScanStatusQuery(undefined, { refetchOnMountOrArgChange: true });
    const [result, setResult] = useState<ScanResult | null>(null);
    const scan = useCancellable();
    const title = t('media.scan.title');

    if (!status.data) {
        return (
            <Screen title={title}>
                <Pending query={status} />
            </Screen>
        );
    }
    if (scan.busy) {
        return (
            <Screen
                title={title}
                footer={<Button kind="outline" title={t('common.cancel')} onPress={scan.cancel} />}
            >
                <EmptyState
                    icon="image-search-outline"
                    title={t('media.scan.scanning')}
                    advice={t('media.scan.private')}
                >
                    <ProgressBar fraction={scan.fraction} label={t('media.scan.scanning')} />
                </EmptyState>
            </Screen>
        );
    }

    const { access, freePass, room } = status.data;
    const notices = (
        <>
            <AccessNotice access={access} onWiden={() => setResult(null)} />
            {freePass && <Notice icon="gift-outline" message={t('media.scan.freePass')} />}
        </>
    );
    if (result && result.candidates.length > 0) {
        return <Candidates result={result} room={room} notices={notices} />;
    }
    return (
        <Screen
            title={title}
            footer={
                <Button
                    icon="image-search-outline"
                    title={t(result ? 'media.scan.again' : 'media.scan.start')}
                    onPress={() => scan.run((pacing) => photoScan.scan(pacing).then(setResult))}
                />
            }
        >
            {scan.failure && access !== 'denied' && <Notice tone="danger" message={scan.failure} />}
            <EmptyState
                icon="image-filter-hdr"
                title={t(result ? 'media.scan.none' : 'media.scan.intro')}
                advice={
                    result
                        ? t(`media.scan.${whyEmpty(result)}`)
                        : t('media.scan.introAdvice', { distance: format.distance(NEAR_M) })
                }
            />
            {notices}
            <Notice icon="shield-lock-outline" message={t('media.scan.private')} />
        </Screen>
    );
}
