import { Image, View } from 'react-native';
import { useWording } from '../../providers/WordingProvider';
import type { Candidate } from '../../services/media/photoScan.service';
import { useLibraryUriQuery } from '../../store/media.queries';
import { useStyles } from '../../theme/useStyles';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { useLargeText } from '../Records/useLargeText';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

interface CandidateRowProps {
    candidate: Candidate;
    checked: boolean;
    onPress(): void;
}

function CoverPhoto({ photoId }: { photoId: string }) {
    const styles = useStyles(stylesheet);
    const { currentData: uri } = useLibraryUriQuery(photoId);
    return uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={styles.cover} />
    ) : (
        <View style={styles.cover} />
    );
}

export function CandidateRow({ candidate, checked, onPress }: CandidateRowProps) {
    const styles = useStyles(stylesheet);
    const { t, format, names } = useWording();
    const { facts, photos, likely, same } = candidate;
    const isLargeText = useLargeText();
    const middlePhoto = photos[Math.floor(photos.length / 2)];
    return (
        <Touchable
            role="checkbox"
            aria-checked={checked}
            onPress={onPress}
            style={styles.candidate}
        >
            <Icon
                name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={28}
                color={checked ? 'figure' : 'border'}
            />
            <Column fill gap="xs">
                <Text type="strong">{names.record(facts)}</Text>
                <Row wrap style={styles.details}>
                    <Text type="small" color="muted">
                        {format.date(facts.date)} ·
                    </Text>
                    <Text type="small" color="muted">
                        {t('media.scan.photoCount', { count: photos.length })}
                    </Text>
                </Row>
                <Row wrap gap="xs">
                    {!likely ? (
                        <Tag tone="warning" title={t('media.scan.unlikely')} />
                    ) : facts.mountains.some(({ summited }) => summited) ? (
                        <Tag tone="good" icon="flag-variant" title={t('media.scan.summited')} />
                    ) : (
                        <Tag title={t('media.scan.notSummited')} />
                    )}
                    {same && (
                        <Tag
                            icon="merge"
                            title={t('media.scan.merges', { name: names.record(same) })}
                        />
                    )}
                </Row>
            </Column>
            {!isLargeText && <CoverPhoto photoId={middlePhoto.id} />}
        </Touchable>
    );
}
