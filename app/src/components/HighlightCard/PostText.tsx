import type { HikeRecord } from '@yamashiori/core/record/model';
import { useState } from 'react';
import { postText } from '../../locales/highlights';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { useAction } from '../Feedback/useAction';
import { TextField } from '../Field/TextField';
import { LeaveGuard } from '../Sheet/LeaveGuard';

export function PostText({ record }: { record: HikeRecord }) {
    const { cards } = useServices();
    const wording = useWording();
    const { t } = wording;
    const [text, setText] = useState(() => postText(record, wording));
    const [safeToLose, setSafeToLose] = useState(text);
    const share = useAction(async () => {
        await cards.shareText(text);
        setSafeToLose(text);
    });
    return (
        <Card>
            <TextField
                multiline
                numberOfLines={7}
                label={t('media.card.postText')}
                value={text}
                onChangeText={setText}
            />
            <Button
                kind="outline"
                icon="text-box-outline"
                title={t('media.card.shareText')}
                disabled={text.trim() === ''}
                onPress={share.run}
            />
            <LeaveGuard unsaved={text !== safeToLose} />
        </Card>
    );
}
