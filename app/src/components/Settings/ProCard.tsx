import { useWording } from '../../providers/WordingProvider';
import { FREE_LIMITS } from '../../services/limits.service';
import { useAppDispatch } from '../../store/app.store';
import { useIsProQuery, useSyncAllowedQuery } from '../../store/safekeeping.queries';
import { upgradeOffered } from '../../store/upgrade.reducer';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Pending } from '../Feedback/Pending';
import { Row } from '../Layout/Layout';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { SyncSwitch } from './SyncSwitch';

export function ProCard() {
    const { t } = useWording();
    const dispatch = useAppDispatch();
    const isPro = useIsProQuery();
    const { data: syncAllowed = false } = useSyncAllowedQuery();
    if (isPro.data === undefined) return <Pending query={isPro} />;

    return (
        <Card>
            <Row spread wrap>
                <Text type="heading" color="heading" role="heading">
                    {t('safekeeping.pro.title')}
                </Text>
                {isPro.data && <Tag tone="good" icon="check" title={t('safekeeping.pro.owned')} />}
            </Row>
            <Text type="small" color="muted">
                {isPro.data
                    ? t('safekeeping.pro.ownedDetail')
                    : t('safekeeping.pro.freeDetail', { replace: FREE_LIMITS })}
            </Text>
            <SyncSwitch allowed={syncAllowed} />
            {!isPro.data && (
                <Button
                    kind="outline"
                    title={t('safekeeping.pro.see')}
                    onPress={() => dispatch(upgradeOffered('browsing'))}
                />
            )}
        </Card>
    );
}
