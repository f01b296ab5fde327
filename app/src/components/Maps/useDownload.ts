import type { AreaRequest } from '@yamashiori/core/tiles/area';
import { useServices } from '../../providers/ServicesProvider';
import { useAppDispatch } from '../../store/app.store';
import { upgradeOffered } from '../../store/upgrade.reducer';
import { useAction } from '../Feedback/useAction';

/** Queues a map or, at the free limit, opens the upgrade sheet. */
export function useDownload(request: AreaRequest, onQueued?: () => void) {
    const { maps } = useServices();
    const dispatch = useAppDispatch();
    return useAction(async () => {
        const { state } = await maps.download(request);
        if (state === 'limit') dispatch(upgradeOffered('mapAreas'));
        else onQueued?.();
    });
}
