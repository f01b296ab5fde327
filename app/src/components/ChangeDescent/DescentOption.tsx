import type { Course } from '@yamashiori/core/course/model';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Figures } from '../Figures/Figures';
import { Icon } from '../Icon/Icon';
import { PLACE_ICONS } from '../Icon/placeIcons';
import { Column, Row } from '../Layout/Layout';
import { Tag } from '../Tag/Tag';
import { Romaji } from '../Romaji/Romaji';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

interface DescentOptionProps {
    descent: Course;
    /** The descent that the course has now. */
    present?: boolean;
    chosen: boolean;
    onChoose(): void;
}

export function DescentOption({ descent, present, chosen, onChoose }: DescentOptionProps) {
    const styles = useStyles(stylesheet);
    const { t, format, names } = useWording();
    const end = descent.checkpoints[descent.checkpoints.length - 1];
    return (
        <Touchable
            role="radio"
            aria-checked={chosen}
            onPress={onChoose}
            style={[styles.option, chosen && styles.chosen]}
        >
            <Row gap="m">
                <Icon name={PLACE_ICONS[end.kind]} />
                <Column fill>
                    <Text type="strong">{names.place(end)}</Text>
                    <Romaji text={names.getRomaji(end)} />
                    {descent.via !== null && (
                        <Text type="small" color="muted">
                            {t('trails.descent.via', { via: descent.via })}
                        </Text>
                    )}
                </Column>
                <Icon name={chosen ? 'radiobox-marked' : 'radiobox-blank'} />
            </Row>
            {(present || descent.expert) && (
                <Row wrap gap="xs">
                    {present && <Tag tone="good" title={t('trails.descent.present')} />}
                    {descent.expert && <Tag tone="danger" icon="alert" title={t('climb.expert')} />}
                </Row>
            )}
            <Figures
                figures={[
                    {
                        label: t('common.figures.courseTime'),
                        value: format.hoursMinutes(descent.courseTimeMin),
                    },
                    {
                        label: t('common.figures.distance'),
                        value: format.distance(descent.distanceM),
                    },
                    { label: t('common.figures.loss'), value: format.height(descent.lossM) },
                    { label: t('common.figures.gain'), value: format.height(descent.gainM) },
                ]}
            />
        </Touchable>
    );
}
