import { useWording } from '../../providers/WordingProvider';
import { useAppDispatch } from '../../store/app.store';
import { upgradeOffered } from '../../store/upgrade.reducer';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';

export function DraftNotice({ message }: { message: string }) {
    const { t } = useWording();
    const dispatch = useAppDispatch();
    return (
        <Notice icon="archive-outline" message={message}>
            <Button
                kind="outline"
                title={t('logbook.upgrade')}
                onPress={() => dispatch(upgradeOffered('records'))}
            />
        </Notice>
    );
}
