import type { RefAttributes } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useStyles } from '../../theme/useStyles';
import { KEYBOARD_SCROLL_PROPS } from './keyboardScrollProps';
import { stylesheet } from './style';

/** A virtualized list with the page's margins. Small batches keep each render short. */
export function CardList<Item>(props: FlatListProps<Item> & RefAttributes<FlatList<Item>>) {
    const styles = useStyles(stylesheet);
    return (
        <FlatList
            {...KEYBOARD_SCROLL_PROPS}
            contentContainerStyle={styles.content}
            initialNumToRender={4}
            maxToRenderPerBatch={6}
            windowSize={5}
            {...props}
        />
    );
}
