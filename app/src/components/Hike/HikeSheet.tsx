import type { HikeView } from '../../services/hike/hikeView';
import { MemoSheet } from '../Memos/MemoSheet';
import { FinishSheet } from './FinishSheet';
import { GoBackSheet } from './GoBackSheet';
import { MoreSheet } from './MoreSheet';
import { TimesSheet } from './TimesSheet';

export type SheetName = 'more' | 'times' | 'goBack' | 'memo' | 'finish';

interface HikeSheetProps {
    name: SheetName;
    hike: HikeView;
    onOpen(sheet: SheetName | null): void;
}

export function HikeSheet({ name, hike, onOpen }: HikeSheetProps) {
    const close = () => onOpen(null);
    switch (name) {
        case 'more':
            return <MoreSheet hike={hike} onOpen={onOpen} onClose={close} />;
        case 'times':
            return hike.route && <TimesSheet route={hike.route} onClose={close} />;
        case 'goBack':
            return <GoBackSheet onClose={close} />;
        case 'memo':
            return <MemoSheet recordId={hike.id} place={hike.here} onClose={close} />;
        case 'finish':
            return <FinishSheet hike={hike} onClose={close} />;
    }
}
