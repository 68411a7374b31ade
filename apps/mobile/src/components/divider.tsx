import { View } from 'react-native';
import { useTheme } from '@/theme';

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.hairline }} />;
}
