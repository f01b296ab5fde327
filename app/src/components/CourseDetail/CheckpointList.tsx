import type { Checkpoint, Course } from '@yamashiori/core/course/model';
import { Fragment, memo } from 'react';
import { View } from 'react-native';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { PlaceMarker } from '../Icon/PlaceMarker';
import { Column, Row } from '../Layout/Layout';
import { Romaji } from '../Romaji/Romaji';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

function Stop({ checkpoint }: { checkpoint: Checkpoint }) {
    const styles = useStyles(stylesheet);
    const { format, names } = useWording();
    const isSummit = checkpoint.kind === 'summit';
    return (
        <Row gap="m">
            <PlaceMarker kind={checkpoint.kind} />
            <Column fill>
                <Row wrap spread style={styles.nameRow}>
                    <Text type={isSummit ? 'strong' : 'body'}>{names.place(checkpoint)}</Text>
                    <Text type="small" color="muted">
                        {format.height(checkpoint.eleM)}
                    </Text>
                </Row>
                <Romaji text={names.getRomaji(checkpoint)} />
            </Column>
        </Row>
    );
}

export const CheckpointList = memo(function CheckpointList({ course }: { course: Course }) {
    const styles = useStyles(stylesheet);
    const { format } = useWording();
    return (
        <View>
            {course.checkpoints.map((checkpoint, index) => (
                <Fragment key={checkpoint.id}>
                    {index > 0 && (
                        <View style={styles.leg}>
                            <Text type="tag" color="figure">
                                {format.duration(checkpoint.segMinutes)}
                            </Text>
                        </View>
                    )}
                    <Stop checkpoint={checkpoint} />
                </Fragment>
            ))}
        </View>
    );
});
