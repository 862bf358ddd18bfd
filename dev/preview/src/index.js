import { AppRegistry, TextInput } from 'react-native';
import App from '../../../apps/phone/App';
import createServer from '../../../apps/phone/src/services/server';
import device from './device';
import followServerClock from './followServerClock';

// BottomSheetTextInput calls currentlyFocusedInput on blur; react-native-web has only the old name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const rootTag = document.getElementById('root');
const server = createServer(rootTag.dataset.apiUrl);
followServerClock(server.http);

AppRegistry.registerComponent('Teeward', () => App);
AppRegistry.runApplication('Teeward', { rootTag, initialProps: { device, server } });
