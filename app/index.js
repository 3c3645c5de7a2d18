import 'intl-pluralrules';
import 'react-native-get-random-values';
import 'react-native-gesture-handler';
import './global.css';
import { registerRootComponent } from 'expo';
import App from './app/App';

registerRootComponent(App);
