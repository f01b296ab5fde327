import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { lightColors as mockColors } from '../../theme/colors';
import { MenuSheet } from './MenuSheet';
import { Sheet } from './Sheet';

jest.mock('../../providers/WordingProvider', () => ({
    useWording: () => ({ t: (key) => key }),
    useTextScale: () => 1,
}));
jest.mock('../../theme/useStyles', () => ({
    useColors: () => mockColors,
    useStyles: (stylesheet) => stylesheet(mockColors),
}));
jest.mock('../Icon/Icon', () => ({ Icon: () => null }));

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getVisibleTitles = () => screen.queryAllByRole('heading').map(({ props }) => props.children);

function Sheets({ titles }) {
    return titles.map((title) => <Sheet key={title} title={title} onClose={() => {}} />);
}

async function mountSheets(...titles) {
    screen.rerender(<Sheets titles={titles} />);
    await advanceTime(0);
}

beforeEach(() => {
    jest.useFakeTimers();
    render(<Sheets titles={[]} />, { wrapper: View });
});
afterEach(async () => {
    cleanup();
    await jest.runAllTimersAsync();
});

describe('on iOS', () => {
    test('a sheet that replaces another waits for its dismissal', async () => {
        await mountSheets('First');
        await mountSheets('Second');
        expect(getVisibleTitles()).toEqual([]);
        await advanceTime(500);
        expect(getVisibleTitles()).toEqual(['Second']);
    });

    test('a second sheet waits while the first is open', async () => {
        await mountSheets('First', 'Second');
        await advanceTime(5000);
        expect(getVisibleTitles()).toEqual(['First']);
    });

    test('a sheet unmounted while waiting does not block the next', async () => {
        await mountSheets('First', 'Second');
        await mountSheets('Third');
        await advanceTime(500);
        expect(getVisibleTitles()).toEqual(['Third']);
    });

    test('a nested sheet opens over its parent', async () => {
        screen.rerender(
            <Sheet title="Parent" onClose={() => {}}>
                <Sheets titles={['Child']} />
            </Sheet>
        );
        await advanceTime(0);
        expect(getVisibleTitles()).toEqual(['Parent', 'Child']);
    });

    test('a menu item runs only after the menu is dismissed', async () => {
        const onPress = jest.fn();
        screen.rerender(
            <MenuSheet title="Menu" items={[{ title: 'Share', onPress }]} onClose={() => {}} />
        );
        await advanceTime(0);
        fireEvent.press(screen.getByText('Share'));
        await mountSheets();
        expect(onPress).not.toHaveBeenCalled();
        await advanceTime(500);
        expect(onPress).toHaveBeenCalledTimes(1);
    });
});
