// The page has this picture already, and it is a hundredth of the phone's.
const Logo = () => <img src="/icon.svg" alt="" width={64} height={64} />;

export default Logo;
