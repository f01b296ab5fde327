import { useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import type { Completion } from '../../services/media/peaks.service';
import { useStyles } from '../../theme/useStyles';
import { Card } from '../Card/Card';
import { ProgressBar } from '../Feedback/ProgressBar';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Sheet } from '../Sheet/Sheet';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { CompletionRow, describeCompletion } from './CompletionRow';
import { stylesheet } from './style';

interface ListPickerProps {
    lists: Completion[];
    chosen: Completion;
    onChoose(listId: string): void;
}

/** The chosen list with its progress. Its name opens the other lists. */
export function ListPicker({ lists, chosen, onChoose }: ListPickerProps) {
    const styles = useStyles(stylesheet);
    const wording = useWording();
    const { t, format } = wording;
    const [open, setOpen] = useState(false);
    const { name, count, percent, fraction } = describeCompletion(chosen, wording);
    const left = chosen.total - chosen.climbed;
    return (
        <Card>
            <Touchable
                aria-label={`${t('achievements.peaks.changeList')}: ${name}`}
                onPress={() => setOpen(true)}
                style={styles.completion}
            >
                <Row>
                    <Text type="heading" color="heading" style={styles.fill}>
                        {name}
                    </Text>
                    <Icon name="chevron-down-circle-outline" size={28} />
                </Row>
            </Touchable>
            <ProgressBar fraction={fraction} label={name} />
            <Row wrap spread>
                <Row wrap gap="m">
                    <Text type="figure" color="figure">
                        {count}
                    </Text>
                    <Text color="muted">{percent}</Text>
                </Row>
                {left > 0 ? (
                    <Tag title={t('achievements.peaks.toGo', { left: format.number(left) })} />
                ) : (
                    <Tag tone="good" icon="trophy" title={t('achievements.peaks.complete')} />
                )}
            </Row>
            {open && (
                <Sheet title={t('achievements.peaks.chooseList')} onClose={() => setOpen(false)}>
                    {lists.map((list) => (
                        <CompletionRow
                            key={list.id}
                            list={list}
                            selected={list.id === chosen.id}
                            onPress={() => {
                                setOpen(false);
                                onChoose(list.id);
                            }}
                        />
                    ))}
                </Sheet>
            )}
        </Card>
    );
}
