import { ListRow, type ListRowProps } from '../ListRow/ListRow';
import { runAfterDismissal } from './presentationQueue';
import { Sheet, type SheetProps } from './Sheet';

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
                        runAfterDismissal(item.onPress);
                    }}
                />
            ))}
        </Sheet>
    );
}
