import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import apiUrl from './src/config/apiUrl';
import device from './src/device';
import createServer from './src/services/server';

const server = createServer(apiUrl);

function Teeward() {
  return <App device={device} server={server} />;
}

AppRegistry.registerComponent(name, () => Teeward);
