import { useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { HikeView } from '../../services/hike/hikeView';
import { useAccessQuery } from '../../store/hike.queries';
import { Button } from '../Button/Button';
import { Row } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import { accessNeeds } from './accessNeeds';
import { AllowButton } from './AllowButton';

const RECHECK_MS = 3000;

/** Whatever on the phone keeps a hike from being tracked, warned or saved. */
export function PhoneTrouble({ hike: { savesFail, trackingFailed } }: { hike: HikeView }) {
    const { hike } = useServices();
    const { t } = useWording();
    const access = useAccessQuery(undefined, { refetchOnMountOrArgChange: true }).data;
    useAccessQuery(undefined, { pollingInterval: access?.locationOn === false ? RECHECK_MS : 0 });
    const [accepted, setAccepted] = useState(false);
    const [location, ...others] = access ? accessNeeds(access) : [];
    const background = others.find(({ kind }) => kind === 'backgroundLocation');
    return (
        <>
            {savesFail && (
                <Notice
                    tone="danger"
                    title={t('hike.alerts.not-saving.title')}
                    message={t('hike.alerts.not-saving.body')}
                />
            )}
            {location?.lack && (
                <Notice
                    tone="danger"
                    title={t(
                        `hike.access.${location.lack === 'locationWhy' ? 'locationDenied' : 'location'}`
                    )}
                    message={t(`hike.access.${location.lack}`)}
                >
                    <AllowButton need={location} />
                </Notice>
            )}
            {trackingFailed && location?.lack === null && (
                <Notice tone="danger" message={t('hike.access.trackingFailed')}>
                    <Button
                        gloved
                        kind="outline"
                        title={t('common.retry')}
                        onPress={hike.reengage}
                    />
                </Notice>
            )}
            {background?.lack && !accepted && (
                <Notice
                    tone="warning"
                    title={t('hike.access.backgroundLocation')}
                    message={t(`hike.access.${background.lack}`)}
                >
                    <Row wrap>
                        <AllowButton need={background} />
                        <Button
                            gloved
                            grow
                            kind="outline"
                            title={t('hike.buttons.dismiss')}
                            onPress={() => setAccepted(true)}
                        />
                    </Row>
                </Notice>
            )}
        </>
    );
}
