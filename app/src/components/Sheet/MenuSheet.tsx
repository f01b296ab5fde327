import { Platform } from 'react-native';
import { ListRow, type ListRowProps } from '../ListRow/ListRow';
import { Sheet, type SheetProps } from './Sheet';

const IOS_DISMISSAL_MS = 450;

/** iOS presents no picker, share sheet or other modal while a sheet is still leaving. */
export function afterSheetCloses(next: () => void): void {
    if (Platform.OS === 'ios') setTimeout(next, IOS_DISMISSAL_MS);
    else next();
}

export function MenuSheet({ title, onClose, items }: SheetProps & { items: ListRowProps[] }) {
    return (
        <Sheet title={title} onClose={onClose}>
            {items.map((item) => (
                <ListRow
                    key={item.title}
                    trailing={null}
                    {...item}
                    onPress={() => {
                        onClose();
                        afterSheetCloses(item.onPress);
                    }}
                />
            ))}
        </Sheet>
    );
}
