import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useServices, useViews } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { CardContent } from '../../services/media/cards.service';
import { useStyles } from '../../theme/useStyles';
import { Button } from '../Button/Button';
import { ChipChoice } from '../Chip/Chip';
import { useAction } from '../Feedback/useAction';
import { Thumbnail } from '../RecordPhotos/Thumbnail';
import { Screen } from '../Screen/Screen';
import { LAYOUTS, type LayoutName } from './layouts/layouts';
import { LoadingCount } from './layouts/loading';
import { CARD } from './layouts/style';
import { PostText } from './PostText';
import { stylesheet } from './style';

export function CardEditor({ content }: { content: CardContent }) {
    const { record, photos } = content;
    const styles = useStyles(stylesheet);
    const { cards } = useServices();
    const { viewCamera } = useViews();
    const { t, names } = useWording();
    const card = useRef<View>(null);
    const [layout, setLayout] = useState<LayoutName>(photos.length > 0 ? 'poster' : 'map');
    const [mainId, setMainId] = useState<string | null>(null);
    const [scale, setScale] = useState(1);
    const [loadingCount, setLoadingCount] = useState(0);

    const main = photos.find(({ id }) => id === mainId) ?? photos[0];
    const ordered = main ? [main, ...photos.filter((photo) => photo !== main)] : [];
    const Layout = LAYOUTS[layout];
    const share = useAction(
        async () => card.current && cards.share(record, await viewCamera.toPng(card.current))
    );

    return (
        <Screen
            title={t('media.card.title')}
            footer={
                <Button
                    icon="share-variant"
                    title={t('media.card.shareImage')}
                    disabled={loadingCount > 0}
                    busy={share.busy}
                    onPress={share.run}
                />
            }
        >
            <ChipChoice
                label={t('media.card.layout')}
                options={(Object.keys(LAYOUTS) as LayoutName[]).map((value) => ({
                    value,
                    title: t(`media.card.layouts.${value}`),
                }))}
                value={layout}
                onChange={setLayout}
            />
            <View
                accessible
                role="img"
                aria-label={t('media.card.picture', { title: names.record(record) })}
                style={styles.stage}
                onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / CARD.width)}
            >
                <View style={[styles.scaled, { transform: [{ scale }] }]}>
                    <View ref={card} collapsable={false} style={CARD}>
                        <LoadingCount value={setLoadingCount}>
                            <Layout {...content} photos={ordered} />
                        </LoadingCount>
                    </View>
                </View>
            </View>
            {photos.length > 1 && (
                <FlatList
                    horizontal
                    role="radiogroup"
                    aria-label={t('media.card.mainPhoto')}
                    showsHorizontalScrollIndicator={false}
                    data={photos}
                    extraData={main}
                    windowSize={3}
                    renderItem={({ item, index }) => (
                        <Thumbnail
                            role="radio"
                            uri={item.uri}
                            label={t('media.photos.numbered', {
                                number: index + 1,
                                total: photos.length,
                            })}
                            checked={item === main}
                            onPress={() => setMainId(item.id)}
                            style={styles.thumbnail}
                        />
                    )}
                />
            )}
            <PostText record={record} />
        </Screen>
    );
}
