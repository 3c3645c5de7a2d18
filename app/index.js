import 'intl-pluralrules';
import 'react-native-get-random-values';
import './global.css';
import { registerRootComponent } from 'expo';
import App from './app/App';

registerRootComponent(App);
