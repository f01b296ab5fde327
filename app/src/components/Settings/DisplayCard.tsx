import { useWording } from '../../providers/WordingProvider';
import { Card } from '../Card/Card';
import { LabelledChoice } from './LabelledChoice';
import { useSettings } from './useSettings';

const LARGER_TEXT = [1.25, 1.5, 2];

export function DisplayCard() {
    const { t } = useWording();
    const [settings, change] = useSettings();
    const followPhone = t('safekeeping.settings.followPhone');
    return (
        <Card title={t('safekeeping.settings.display')}>
            <LabelledChoice
                label={t('safekeeping.settings.units')}
                options={[
                    { value: 'metric', title: t('safekeeping.settings.metric') },
                    { value: 'imperial', title: t('safekeeping.settings.imperial') },
                ]}
                value={settings.units}
                onChange={(units) => change({ units })}
            />
            <LabelledChoice
                label={t('safekeeping.settings.language')}
                options={[
                    { value: 'system', title: followPhone },
                    { value: 'ja', title: '日本語' },
                    { value: 'en', title: 'English' },
                ]}
                value={settings.language}
                onChange={(language) => change({ language })}
            />
            <LabelledChoice
                label={t('safekeeping.settings.textSize')}
                options={[
                    { value: 1, title: followPhone },
                    ...LARGER_TEXT.map((value) => ({ value, title: `×${value}` })),
                ]}
                value={settings.textScale}
                onChange={(textScale) => change({ textScale })}
            />
        </Card>
    );
}
