import { useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useAppSelector } from '../../store/app.store';
import { useAction } from '../Feedback/useAction';
import { Notice } from '../Notice/Notice';
import { Toggle } from '../Toggle/Toggle';
import { SyncStatus } from './SyncStatus';

export function SyncSwitch({ allowed }: { allowed: boolean }) {
    const { t } = useWording();
    const { sync } = useServices();
    const isOn = useAppSelector((state) => state.settings.syncOn) && allowed;
    const [phoneOnly, setPhoneOnly] = useState(false);
    const turn = useAction(async (on: boolean) => {
        if (on) setPhoneOnly((await sync.turnOn()) === 'phoneOnly');
        else await sync.turnOff();
    });
    return (
        <>
            <Toggle
                title={t('safekeeping.sync.toggle')}
                detail={t(
                    allowed ? `safekeeping.sync.through.${sync.place}` : 'safekeeping.sync.needsPro'
                )}
                value={isOn}
                disabled={!allowed}
                onChange={turn.run}
            />
            {isOn && phoneOnly && (
                <Notice tone="warning" message={t('safekeeping.sync.phoneOnly')} />
            )}
            {isOn && <SyncStatus />}
        </>
    );
}
