import '@expo/metro-runtime';
import { App } from '@yamashiori/app/App';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { browserViews } from './browser';
import { Panel } from './panel/Panel';
import { navigation, openServices } from './preview';
import './preview.css';

// As on a phone, a tab that is not in view is taken out of the page.
enableScreens();

registerRootComponent(() => (
    <>
        <App openServices={openServices} views={browserViews} navigationRef={navigation} />
        <Panel />
    </>
));
