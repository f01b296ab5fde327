import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { BackButton } from './BackButton';
import { CardList } from './CardList';
import { KEYBOARD_SCROLL_PROPS } from './keyboardScrollProps';
import { ScreenFrame, useIsTab } from './ScreenFrame';
import { stylesheet } from './style';

interface ScreenProps {
    title: string;
    /** Icon buttons at the top right. */
    actions?: ReactNode;
    /** The main button, pinned below what scrolls. */
    footer?: ReactNode;
}

/** Back and the actions stay in view above a pushed screen. A tab has only the status bar's room. */
function TopBar({ actions }: Pick<ScreenProps, 'actions'>) {
    const styles = useStyles(stylesheet);
    const { top } = useSafeAreaInsets();
    if (useIsTab()) return <View style={{ height: top }} />;
    return (
        <Row spread style={[styles.topBar, { paddingTop: top + space.m }]}>
            <BackButton />
            <Row>{actions}</Row>
        </Row>
    );
}

function Title({ title, actions }: ScreenProps) {
    const styles = useStyles(stylesheet);
    const isTab = useIsTab();
    return (
        <Row style={isTab && styles.tabTitle}>
            <Text type="title" style={styles.title}>
                {title}
            </Text>
            {isTab && actions}
        </Row>
    );
}

/** A page of cards under a title. */
export function Screen({ title, actions, footer, children }: PropsWithChildren<ScreenProps>) {
    const styles = useStyles(stylesheet);
    return (
        <ScreenFrame footer={footer}>
            <TopBar actions={actions} />
            <ScrollView
                {...KEYBOARD_SCROLL_PROPS}
                tabIndex={0}
                contentContainerStyle={styles.content}
            >
                <Title title={title} actions={actions} />
                {children}
            </ScrollView>
        </ScreenFrame>
    );
}

/** A page whose title and `header` stay in view. `children` provide their own scrolling. */
export function FixedHeaderScreen({
    title,
    header,
    children,
}: PropsWithChildren<{ title: string; header: ReactNode }>) {
    const styles = useStyles(stylesheet);
    return (
        <ScreenFrame>
            <TopBar />
            <View style={styles.fixedHeader}>
                <Title title={title} />
                {header}
            </View>
            {children}
        </ScreenFrame>
    );
}

type ListScreenProps<Item> = ScreenProps & FlatListProps<Item> & { header?: ReactNode };

/** The same page round a long list, of which only the rows in view are drawn. */
export function ListScreen<Item>({
    title,
    actions,
    footer,
    header,
    ...list
}: ListScreenProps<Item>) {
    const styles = useStyles(stylesheet);
    return (
        <ScreenFrame footer={footer}>
            <TopBar actions={actions} />
            <CardList
                ListHeaderComponent={
                    <View style={styles.listHeader}>
                        <Title title={title} actions={actions} />
                        {header}
                    </View>
                }
                {...list}
            />
        </ScreenFrame>
    );
}
