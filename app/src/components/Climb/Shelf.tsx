import { useNavigation } from '@react-navigation/native';
import type { Mountain } from '@yamashiori/core/catalog/model';
import { memo } from 'react';
import { FlatList, View } from 'react-native';
import { useTextScale, useWording } from '../../providers/WordingProvider';
import { useShelfQuery, useShowpieceQuery } from '../../store/catalog.queries';
import { useStyles } from '../../theme/useStyles';
import { Pending } from '../Feedback/Pending';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { MountainPicture } from './MountainPicture';
import { PICTURE, stylesheet } from './style';

const MountainCard = memo(function MountainCard({ mountain }: { mountain: Mountain }) {
    const navigation = useNavigation();
    const styles = useStyles(stylesheet);
    const { format, names } = useWording();
    const { data } = useShowpieceQuery(mountain);
    const width = PICTURE.width * Math.sqrt(Math.max(1, useTextScale()));
    return (
        <Touchable
            style={[styles.card, { width }]}
            onPress={() => navigation.navigate('CourseList', { mountainId: mountain.id })}
        >
            <View aria-hidden style={styles.picture}>
                {data?.profile && <MountainPicture profile={data.profile} />}
            </View>
            <View style={styles.caption}>
                <Text type="strong">{names.mountain(mountain)}</Text>
                <Text type="label" color="muted">
                    {names.prefectures(mountain.prefectures)}
                </Text>
                <Text type="tag" color="figure">
                    {format.height(mountain.elevationM)}
                    {data && ` · ${format.duration(data.usualCourse.courseTimeMin)}`}
                </Text>
            </View>
        </Touchable>
    );
});

export const Shelf = memo(function Shelf({ listId }: { listId: string }) {
    const styles = useStyles(stylesheet);
    const { language } = useWording();
    const query = useShelfQuery(listId);
    const shelf = query.data;
    if (shelf === null) return null;
    return (
        <Column gap="m" style={styles.shelf}>
            {shelf ? (
                <>
                    <Text type="section">
                        {language === 'ja' ? shelf.list.nameJa : shelf.list.nameEn}
                    </Text>
                    <FlatList
                        horizontal
                        data={shelf.mountains}
                        renderItem={({ item }) => <MountainCard mountain={item} />}
                        initialNumToRender={3}
                        windowSize={3}
                        showsHorizontalScrollIndicator={false}
                        style={styles.shelfRow}
                        contentContainerStyle={styles.shelfContent}
                    />
                </>
            ) : (
                <Pending query={query} />
            )}
        </Column>
    );
});
