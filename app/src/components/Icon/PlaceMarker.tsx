import type { CheckpointKind } from '@yamashiori/core/course/model';
import { View } from 'react-native';
import { useStyles } from '../../theme/useStyles';
import { Icon } from './Icon';
import { PLACE_ICONS } from './placeIcons';
import { stylesheet } from './style';

/** A checkpoint's dot on a timeline. */
export function PlaceMarker({ kind }: { kind: CheckpointKind }) {
    const styles = useStyles(stylesheet);
    const isSummit = kind === 'summit';
    return (
        <View style={[styles.marker, isSummit && styles.summit]}>
            <Icon
                name={PLACE_ICONS[kind]}
                size={isSummit ? 13 : 17}
                color={isSummit ? 'onAction' : 'heading'}
            />
        </View>
    );
}
