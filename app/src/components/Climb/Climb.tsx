import { useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { SearchField } from '../Field/SearchField';
import { Deferred } from '../Layout/Deferred';
import { Column } from '../Layout/Layout';
import { FixedHeaderScreen } from '../Screen/Screen';
import { BrowseList } from './BrowseList';
import { SearchResultList } from './SearchResultList';
import { stylesheet } from './style';

/** Both lists stay mounted, so the first keystroke and clearing the field rebuild neither. */
export function Climb() {
    const styles = useStyles(stylesheet);
    const { t } = useWording();
    const [inputText, setInputText] = useState('');
    const query = inputText.trim();
    return (
        <FixedHeaderScreen
            title={t('common.tabs.Climb')}
            header={
                <SearchField
                    label={t('climb.search')}
                    placeholder={t('climb.searchHint')}
                    value={inputText}
                    onChange={setInputText}
                />
            }
        >
            <Deferred>
                <Column fill style={query !== '' && styles.hidden}>
                    <BrowseList />
                </Column>
                <Column fill style={query === '' && styles.hidden}>
                    <SearchResultList query={query} />
                </Column>
            </Deferred>
        </FixedHeaderScreen>
    );
}
