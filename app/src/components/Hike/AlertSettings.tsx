import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useAppSelector } from '../../store/app.store';
import { Button } from '../Button/Button';
import { useAction } from '../Feedback/useAction';
import { Notice } from '../Notice/Notice';
import { Toggle } from '../Toggle/Toggle';

export function AlertSettings() {
    const { settings, alerts, access } = useServices();
    const { t } = useWording();
    const { alertsOn, powerSaving } = useAppSelector((state) => state.settings);
    const update = useAction(settings.update, { inline: true });
    const test = useAction(() => access.ask('notifications').then(alerts.test));
    return (
        <>
            <Toggle
                title={t('hike.start.powerSaving')}
                detail={t('hike.start.powerSavingDetail')}
                value={powerSaving}
                onChange={(value) => update.run({ powerSaving: value })}
            />
            <Toggle
                title={t('hike.start.alerts')}
                detail={t('hike.start.alertsDetail')}
                value={alertsOn}
                onChange={(value) => update.run({ alertsOn: value })}
            />
            {update.failure && <Notice tone="danger" message={update.failure} />}
            <Button
                gloved
                kind="outline"
                icon="bullhorn-outline"
                title={t('hike.start.testAlert')}
                busy={test.busy}
                onPress={test.run}
            />
        </>
    );
}
