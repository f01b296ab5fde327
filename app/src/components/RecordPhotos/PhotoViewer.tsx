import { useRef, useState } from 'react';
import { FlatList, Image, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { usePhotosQuery } from '../../store/media.queries';
import { space } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { IconButton } from '../Button/IconButton';
import { Column, Row } from '../Layout/Layout';
import { BackButton } from '../Screen/BackButton';
import { ScreenFrame } from '../Screen/ScreenFrame';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

export function PhotoViewer({ route, navigation }: ScreenProps<'PhotoViewer'>) {
    const styles = useStyles(stylesheet);
    const services = useServices();
    const { t, format } = useWording();
    const { top } = useSafeAreaInsets();
    const { data: stored = [] } = usePhotosQuery(route.params.recordId);
    // The sheet closes before the list is read again, and a quick tap must not find the same photo.
    const [deleted, setDeleted] = useState<string[]>([]);
    const photos = stored.filter(({ id }) => !deleted.includes(id));
    const pages = useRef<FlatList>(null);
    const [stage, setStage] = useState<LayoutRectangle | null>(null);
    const [turnedTo, setTurnedTo] = useState(route.params.index);
    const [deleting, setDeleting] = useState<string | null>(null);

    const total = photos.length;
    const index = Math.max(0, Math.min(turnedTo, total - 1));
    const takenAt = photos[index]?.takenAt;
    const numbered = (at: number) => t('media.photos.numbered', { number: at + 1, total });
    const turn = (by: number) =>
        pages.current?.scrollToIndex({ index: index + by, animated: false });

    const footer = (
        <Row>
            <IconButton
                plain
                icon="chevron-left"
                label={t('media.photos.previous')}
                disabled={index === 0}
                onPress={() => turn(-1)}
            />
            <Column fill>
                <Text type="strong" role="heading" style={styles.caption}>
                    {numbered(index)}
                </Text>
                {!!takenAt && (
                    <Text type="small" color="muted" style={styles.caption}>
                        {format.date(takenAt)} {format.clock(takenAt)}
                    </Text>
                )}
            </Column>
            <IconButton
                plain
                icon="chevron-right"
                label={t('media.photos.next')}
                disabled={index >= total - 1}
                onPress={() => turn(1)}
            />
        </Row>
    );

    return (
        <ScreenFrame footer={footer}>
            <Row spread style={[styles.viewerBar, { paddingTop: top + space.m }]}>
                <BackButton />
                <IconButton
                    icon="delete-outline"
                    label={t('media.photos.delete')}
                    disabled={total === 0}
                    onPress={() => setDeleting(photos[index].id)}
                />
            </Row>
            <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
                {stage && stage.width > 0 && (
                    <FlatList
                        ref={pages}
                        horizontal
                        pagingEnabled
                        tabIndex={0}
                        showsHorizontalScrollIndicator={false}
                        data={photos}
                        initialScrollIndex={Math.min(route.params.index, Math.max(0, total - 1))}
                        initialNumToRender={1}
                        windowSize={3}
                        getItemLayout={(_, at) => ({
                            index: at,
                            length: stage.width,
                            offset: at * stage.width,
                        })}
                        onScroll={({ nativeEvent }) =>
                            setTurnedTo(Math.round(nativeEvent.contentOffset.x / stage.width))
                        }
                        renderItem={({ item, index: at }) => (
                            <Image
                                source={{ uri: item.uri }}
                                alt={numbered(at)}
                                resizeMode="contain"
                                style={{ width: stage.width, height: stage.height }}
                            />
                        )}
                    />
                )}
            </View>
            {deleting && (
                <ConfirmSheet
                    danger
                    title={t('media.photos.delete')}
                    message={t('media.photos.deleteMessage')}
                    confirmTitle={t('common.delete')}
                    onClose={() => setDeleting(null)}
                    onConfirm={async () => {
                        await services.photos.remove(deleting);
                        setDeleted([...deleted, deleting]);
                        if (total === 1) navigation.goBack();
                    }}
                />
            )}
        </ScreenFrame>
    );
}
