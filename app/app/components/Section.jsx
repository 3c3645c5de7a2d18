import { Text, View } from 'react-native';

const Section = ({ title, className = '', children }) => (
  <View className={`gap-3 ${className}`}>
    <Text
      role="heading"
      aria-level={2}
      className="border-b border-line pb-1 text-sm font-bold uppercase text-muted"
    >
      {title}
    </Text>
    {children}
  </View>
);

export default Section;
