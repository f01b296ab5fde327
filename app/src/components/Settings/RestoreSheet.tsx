import { useCallback } from 'react';
import type { OutsideFile } from '../../interfaces/documents';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { Counts } from '../../services/safekeeping/collections/collection';
import { COMMITTED_AT } from '../../services/safekeeping/restore.service';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { CountFigures } from './CountFigures';
import { JobProgress } from './JobProgress';
import { useLongJob, type LongJob } from './useLongJob';

function Restored({ counts }: { counts: Counts }) {
    const { t } = useWording();
    const broughtAny = Object.values(counts).some((count) => count > 0);
    return (
        <>
            <Notice
                icon="check-circle-outline"
                title={t('safekeeping.backup.restored')}
                message={t(`safekeeping.backup.${broughtAny ? 'brought' : 'nothingNew'}`)}
            />
            {broughtAny && <CountFigures counts={counts} />}
            <Text type="small" color="muted">
                {t('safekeeping.backup.notIncluded')}
            </Text>
        </>
    );
}

export function RestoreSheet({ file, onClose }: { file: OutsideFile; onClose(): void }) {
    const { t, explain } = useWording();
    const { restore } = useServices();
    const job = useCallback<LongJob<Counts>>(
        (pacing) => restore.from(file, pacing),
        [restore, file]
    );
    const { fraction, result, error } = useLongJob(job);
    const checking = fraction < COMMITTED_AT;
    return (
        <Sheet title={t('safekeeping.backup.restoreTitle')} onClose={onClose}>
            {result && <Restored counts={result} />}
            {!!error && <Notice tone="danger" message={explain(error)} />}
            {result || error ? (
                <Button title={t('common.done')} onPress={onClose} />
            ) : (
                <JobProgress
                    label={t(`safekeeping.backup.${checking ? 'checking' : 'merging'}`)}
                    fraction={fraction}
                    onCancel={checking ? onClose : undefined}
                />
            )}
        </Sheet>
    );
}
