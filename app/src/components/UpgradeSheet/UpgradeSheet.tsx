import { useWording } from '../../providers/WordingProvider';
import { FREE_LIMITS } from '../../services/limits.service';
import { useAppDispatch, useAppSelector } from '../../store/app.store';
import { upgradeDismissed } from '../../store/upgrade.reducer';
import { showToast } from '../Feedback/Toasts';
import { ReplaceArea } from '../Maps/ReplaceArea';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { ProBenefits } from './ProBenefits';
import { PurchaseButtons } from './PurchaseButtons';

export function UpgradeSheet() {
    const { t } = useWording();
    const dispatch = useAppDispatch();
    const reason = useAppSelector((state) => state.upgrade.reason);
    if (!reason) return null;

    const close = () => void dispatch(upgradeDismissed());
    return (
        <Sheet title={t('safekeeping.pro.title')} onClose={close}>
            {reason !== 'browsing' && (
                <Text>{t(`safekeeping.pro.reasons.${reason}`, { replace: FREE_LIMITS })}</Text>
            )}
            <ProBenefits />
            <PurchaseButtons
                onUnlocked={() => {
                    close();
                    showToast(t('safekeeping.pro.unlocked'));
                }}
            />
            {reason === 'mapAreas' && <ReplaceArea onDone={close} />}
        </Sheet>
    );
}
