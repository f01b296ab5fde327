import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { useAction } from '../Feedback/useAction';
import { Column, Row } from '../Layout/Layout';
import { ListRow } from '../ListRow/ListRow';

export function MainButtons({ onSave }: { onSave(): void }) {
    const { t } = useWording();
    const navigation = useNavigation();
    return (
        <Row wrap>
            <Button grow kind="outline" title={t('planning.save.title')} onPress={onSave} />
            <Button
                grow
                title={t('planning.editor.start')}
                onPress={() => navigation.navigate('HikeStart', { withPlan: true })}
            />
        </Row>
    );
}

export function DocumentsCard() {
    const { t } = useWording();
    const navigation = useNavigation();
    const { draftPlan, planGpx } = useServices();
    const exportGpx = useAction(async () => planGpx.share(await draftPlan.existing()));
    return (
        <Card title={t('planning.editor.takeAlong')}>
            <Column gap="m">
                <ListRow
                    icon="file-document-outline"
                    title={t('planning.notice.title')}
                    detail={t('planning.editor.noticeDetail')}
                    onPress={() => navigation.navigate('ClimbingNotice')}
                />
                <ListRow
                    icon="export-variant"
                    title={t('planning.editor.exportGpx')}
                    detail={t('planning.editor.gpxDetail')}
                    onPress={exportGpx.run}
                />
            </Column>
        </Card>
    );
}
