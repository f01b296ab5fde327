import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useUnreadableCountQuery } from '../../store/safekeeping.queries';
import { Button } from '../Button/Button';
import { useAction } from '../Feedback/useAction';
import { Notice } from '../Notice/Notice';

export function UnreadableNotice() {
    const { t } = useWording();
    const { data: count } = useUnreadableCountQuery();
    const share = useAction(useServices().unreadable.share);
    if (!count) return null;
    return (
        <Notice
            tone="warning"
            title={t('safekeeping.settings.unreadable.title')}
            message={t('safekeeping.settings.unreadable.message', { count })}
        >
            <Button
                kind="outline"
                title={t('safekeeping.settings.unreadable.export')}
                busy={share.busy}
                onPress={share.run}
            />
        </Notice>
    );
}
