import { useWording } from '../../providers/WordingProvider';
import { Card } from '../Card/Card';
import { Notice } from '../Notice/Notice';
import { Toggle } from '../Toggle/Toggle';
import { LabelledChoice } from './LabelledChoice';
import { useSettings } from './useSettings';

const DISTANCES_M = [25, 40, 60, 100];

export function HikingCard() {
    const { t, format } = useWording();
    const [settings, change] = useSettings();
    return (
        <Card title={t('safekeeping.settings.hiking')}>
            <Toggle
                title={t('safekeeping.settings.alerts')}
                detail={t('safekeeping.settings.alertsDetail')}
                value={settings.alertsOn}
                onChange={(alertsOn) => change({ alertsOn })}
            />
            {settings.alertsOn ? (
                <LabelledChoice
                    label={t('safekeeping.settings.alertDistance')}
                    options={DISTANCES_M.map((value) => ({ value, title: format.height(value) }))}
                    value={settings.deviationMeters}
                    onChange={(deviationMeters) => change({ deviationMeters })}
                />
            ) : (
                <Notice tone="warning" message={t('safekeeping.settings.alertsOff')} />
            )}
            <Toggle
                title={t('safekeeping.settings.powerSaving')}
                detail={t('safekeeping.settings.powerSavingDetail')}
                value={settings.powerSaving}
                onChange={(powerSaving) => change({ powerSaving })}
            />
        </Card>
    );
}
