import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { Backup } from '../../services/safekeeping/backup.service';
import { useHikeQuery } from '../../store/hike.queries';
import { Button } from '../Button/Button';
import { useAction } from '../Feedback/useAction';
import { Notice } from '../Notice/Notice';
import { Sheet } from '../Sheet/Sheet';
import { CountFigures } from './CountFigures';
import { JobProgress } from './JobProgress';
import { useLongJob } from './useLongJob';

/** A smaller file would read as 0.0 MB, as if it were empty. */
const SMALLEST_SHOWN_BYTES = 1e5;

function ReadyBackup({ made }: { made: Backup }) {
    const { t, format } = useWording();
    const { backup } = useServices();
    const { data: hike } = useHikeQuery();
    const offer = useAction(() => backup.offer(made), { inline: true });
    const size = format.megabytes(Math.max(made.sizeBytes, SMALLEST_SHOWN_BYTES));
    return (
        <>
            <Notice
                icon="shield-check-outline"
                title={t('safekeeping.backup.ready')}
                message={t('safekeeping.backup.keepElsewhere', { size })}
            />
            <CountFigures counts={made.counts} />
            {made.unreadable > 0 && (
                <Notice
                    tone="warning"
                    message={t('safekeeping.backup.incomplete', { count: made.unreadable })}
                />
            )}
            {hike && <Notice tone="warning" message={t('safekeeping.backup.hikeUnderWay')} />}
            {offer.failure && <Notice tone="danger" message={offer.failure} />}
            <Button
                icon="export-variant"
                title={t('safekeeping.backup.offer')}
                busy={offer.busy}
                onPress={offer.run}
            />
        </>
    );
}

function Making({ onCancel }: { onCancel(): void }) {
    const { t, explain } = useWording();
    const { fraction, result, error } = useLongJob(useServices().backup.make);
    if (result) return <ReadyBackup made={result} />;
    if (error) return <Notice tone="danger" message={explain(error)} />;
    return (
        <JobProgress
            label={t('safekeeping.backup.making')}
            fraction={fraction}
            onCancel={onCancel}
        />
    );
}

export function BackupSheet({ onClose }: { onClose(): void }) {
    const { t } = useWording();
    return (
        <Sheet title={t('safekeeping.backup.title')} onClose={onClose}>
            <Making onCancel={onClose} />
        </Sheet>
    );
}
