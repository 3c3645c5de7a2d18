import { Image } from 'react-native';
import mark from '../../../assets/splash-icon.png';

const Logo = () => <Image source={mark} alt="" aria-hidden style={{ width: 64, height: 64 }} />;

export default Logo;
