import { useState } from 'react';
import type { OutsideFile } from '../../interfaces/documents';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useLastBackupAtQuery } from '../../store/safekeeping.queries';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { useAction } from '../Feedback/useAction';
import { Row } from '../Layout/Layout';
import { ListRow } from '../ListRow/ListRow';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { BackupSheet } from './BackupSheet';
import { RestoreSheet } from './RestoreSheet';

function LastBackup() {
    const { t, format } = useWording();
    const { data: at } = useLastBackupAtQuery();
    if (at === undefined) return null;
    return at === null ? (
        <Tag tone="warning" title={t('safekeeping.backup.never')} />
    ) : (
        <Tag title={t('safekeeping.backup.last', { date: format.date(at) })} />
    );
}

export function BackupCard() {
    const { t } = useWording();
    const { documents } = useServices().adapters;
    const [making, setMaking] = useState(false);
    const [toRestore, setToRestore] = useState<OutsideFile | null>(null);
    const pick = useAction(async () => setToRestore(await documents.pick()));
    return (
        <>
            <Card>
                <Row spread wrap>
                    <Text type="heading" color="heading" role="heading">
                        {t('safekeeping.backup.title')}
                    </Text>
                    <LastBackup />
                </Row>
                <Text type="small" color="muted">
                    {t('safekeeping.backup.about')}
                </Text>
                <Button title={t('safekeeping.backup.make')} onPress={() => setMaking(true)} />
                <ListRow
                    icon="backup-restore"
                    title={t('safekeeping.backup.restore')}
                    detail={t(pick.busy ? 'common.loading' : 'safekeeping.backup.restoreAbout')}
                    onPress={() => pick.run()}
                />
            </Card>
            {making && <BackupSheet onClose={() => setMaking(false)} />}
            {toRestore && <RestoreSheet file={toRestore} onClose={() => setToRestore(null)} />}
        </>
    );
}
