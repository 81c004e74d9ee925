import 'react-native-url-polyfill/auto';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createPhoneDevServices } from './createPhoneDevServices';

const services = createPhoneDevServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
