import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { Button } from '../Button/Button';
import { useAction } from '../Feedback/useAction';
import type { AccessNeed } from './accessNeeds';

export function AllowButton({ need: { kind, remedy } }: { need: AccessNeed }) {
    const { access } = useServices();
    const { t } = useWording();
    const allow = useAction(() => access.allow(kind));
    const action = t(`hike.access.${remedy}`);
    return (
        <Button
            gloved
            grow
            kind="outline"
            title={action}
            label={t('hike.access.about', { action, subject: t(`hike.access.${kind}`) })}
            onPress={allow.run}
        />
    );
}
