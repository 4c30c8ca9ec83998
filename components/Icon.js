// An Ionicon. It is decoration: the control around it carries the name.
import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useColors } from '../hooks/useTheme';

export default function Icon({ name, size = 22, tone = 'blue' }) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colors[tone]} style={{ lineHeight: size }} />
    </View>
  );
}
