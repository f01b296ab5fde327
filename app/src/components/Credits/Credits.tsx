import { useWording } from '../../providers/WordingProvider';
import { Card } from '../Card/Card';
import { Column } from '../Layout/Layout';
import { Screen } from '../Screen/Screen';
import { Text } from '../Text/Text';
import { SOURCES } from './sources';

function Credit({ title, notice }: { title: string; notice: string }) {
    return (
        <Column>
            <Text type="strong">{title}</Text>
            <Text type="small" color="muted" selectable>
                {notice}
            </Text>
        </Column>
    );
}

export function Credits() {
    const { t } = useWording();
    return (
        <Screen title={t('safekeeping.credits.title')}>
            {SOURCES.map(({ group, notices }) => (
                <Card key={group} title={t(`safekeeping.credits.groups.${group}`)}>
                    {notices.map(([source, notice]) => (
                        <Credit
                            key={source}
                            title={t(`safekeeping.credits.sources.${source}`)}
                            notice={notice}
                        />
                    ))}
                </Card>
            ))}
        </Screen>
    );
}
