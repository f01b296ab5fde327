import { useServices } from '../../providers/ServicesProvider';
import type { Settings } from '../../storage/settings.storage';
import { useAppSelector } from '../../store/app.store';

/** A control shows only what has been stored, so after a failed save it stays as it was. */
export function useSettings() {
    const { settings, events } = useServices();
    const change = (chosen: Partial<Settings>) =>
        void settings.update(chosen).catch((problem: unknown) => events.emit('problem', problem));
    return [useAppSelector((state) => state.settings), change] as const;
}
